import { useRef, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useVisitForm } from '../../features/visits/VisitFormContext';
import type { VisitFormValues } from '../../features/visits/visitFormValues';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import type { TextFieldProps } from '../../shared/ui/fields/TextField';
import { ResultChips } from '../results/ResultChips';
import { FieldChips, FieldInset } from './formParts';

const MAX_SINGLE_LINE_LENGTH = 40;

type ResultFieldProps = Pick<TextFieldProps, 'ref'> & {
  kind: keyof VisitFormValues['resultTexts'];
  /** Called by the keyboard's return key, unless the field has several lines. */
  onNext?: () => void;
};

const ResultField = ({ kind, ref, onNext }: ResultFieldProps): ReactNode => {
  const { t } = useFormatter();
  const { form } = useVisitForm();
  const name = `resultTexts.${kind}` as const;
  const text = useWatch({ control: form.control, name });
  // Decided once, because switching replaces the native input.
  const [isMultiline] = useState(
    text.length > MAX_SINGLE_LINE_LENGTH || text.includes('\n'),
  );
  return (
    <>
      <FormTextField
        ref={ref}
        form={form}
        name={name}
        label={t(`visits.results.${kind}`)}
        placeholder={t(`visits.results.example.${kind}`)}
        autoCapitalize="none"
        autoCorrect={false}
        multiline={isMultiline}
        {...(onNext &&
          !isMultiline && {
            enterKeyHint: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: onNext,
          })}
      />
      <FieldChips name={name}>
        <ResultChips text={text} />
      </FieldChips>
    </>
  );
};

export const ResultFields = (): ReactNode => {
  const follicleInput = useRef<TextInput>(null);
  return (
    <FieldInset>
      <ResultField
        kind="hormones"
        onNext={() => follicleInput.current?.focus()}
      />
      <ResultField kind="follicles" ref={follicleInput} />
    </FieldInset>
  );
};
