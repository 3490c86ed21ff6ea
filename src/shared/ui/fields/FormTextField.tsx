import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  'defaultValue' | 'onChangeText'
> & {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

/** A TextField bound to react-hook-form. It remounts when code, not typing, changes its value. */
export const FormTextField = <Values extends FieldValues, Output>({
  form,
  name,
  error,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactNode => {
  const { field, fieldState } = useController({ control: form.control, name });
  const displayedText = useRef<string>(field.value);
  const [remountCount, setRemountCount] = useState(0);

  useEffect(() => {
    // field.value can lag a keystroke behind; getValues cannot.
    const currentText = form.getValues(name);
    if (currentText === undefined || currentText === displayedText.current)
      return;
    displayedText.current = currentText;
    setRemountCount(count => count + 1);
  }, [field.value, form, name]);

  return (
    <TextField
      key={remountCount}
      {...fieldProps}
      defaultValue={form.getValues(name)}
      error={error ?? fieldState.error?.message}
      onChangeText={text => {
        displayedText.current = text;
        field.onChange(text);
      }}
    />
  );
};
