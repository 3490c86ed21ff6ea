import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Microscope from 'lucide-react-native/icons/microscope';
import Pill from 'lucide-react-native/icons/pill';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { Fragment, memo, type ComponentType, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  USUAL_SECTIONS,
  VISIT_SECTIONS,
  type VisitSection,
} from '../../domain/visits/visitTypeDefaults';
import { useFormatter } from '../../features/localisation/useFormatter';
import {
  useVisitForm,
  useVisitPlacements,
} from '../../features/visits/VisitFormContext';
import {
  createPrescriptionValues,
  hasSectionContent,
} from '../../features/visits/visitFormValues';
import { useServices } from '../../services/ServicesContext';
import { Card, Divider } from '../../shared/ui/Card';
import { CollapsibleSection } from '../../shared/ui/CollapsibleSection';
import { AppointmentFields } from './AppointmentFields';
import { CostFields } from './costs/CostFields';
import { EggFields } from './EggFields';
import { EmbryoFields } from './embryos/EmbryoFields';
import { NoteField } from './NoteField';
import { PrescriptionFields } from './prescriptions/PrescriptionFields';
import { ProcedureFields } from './procedures/ProcedureFields';
import { RepeatLastVisit } from './procedures/RepeatLastVisit';
import { ResultFields } from './ResultFields';
import { VisitBasicsCard } from './VisitBasicsCard';

const SECTIONS: Record<
  VisitSection,
  { icon: LucideIcon; Fields: ComponentType }
> = {
  prescriptions: { icon: Pill, Fields: PrescriptionFields },
  appointment: { icon: CalendarClock, Fields: AppointmentFields },
  note: { icon: SquarePen, Fields: NoteField },
  resultTexts: { icon: FlaskConical, Fields: ResultFields },
  eggs: { icon: CircleDot, Fields: EggFields },
  embryos: { icon: Microscope, Fields: EmbryoFields },
};

type SectionProps = { section: VisitSection };

const SectionFields = memo(({ section }: SectionProps): ReactNode => {
  const { Fields } = SECTIONS[section];
  return <Fields />;
});

const OptionalSection = ({ section }: SectionProps): ReactNode => {
  const { t } = useFormatter();
  const { form } = useVisitForm();
  const { createId } = useServices();
  const { errors } = useFormState({ control: form.control, name: section });
  const { appointment } = useVisitPlacements();
  const hasError = Boolean(
    errors[section] ?? (section === 'appointment' && appointment?.error),
  );

  // Saves a tap. The row is dropped at save if it stays blank.
  const addFirstPrescription = (): void => {
    if (form.getValues('prescriptions').length === 0)
      form.setValue('prescriptions', [createPrescriptionValues(createId())]);
  };

  return (
    <CollapsibleSection
      title={t(`visits.section.${section}`)}
      icon={SECTIONS[section].icon}
      initiallyExpanded={hasSectionContent(form.getValues(), section)}
      forceExpanded={hasError}
      onExpand={section === 'prescriptions' ? addFirstPrescription : undefined}
    >
      <SectionFields section={section} />
    </CollapsibleSection>
  );
};

/** Memoized, so that it renders only when the visit type changes. */
export const VisitFields = memo((): ReactNode => {
  const { form } = useVisitForm();
  const usualSections =
    USUAL_SECTIONS[useWatch({ control: form.control, name: 'visitType' })];
  // Egg counts belong on the retrieval; on a later visit they could be summed into the wrong cycle.
  const optionalSections = VISIT_SECTIONS.filter(
    section =>
      !usualSections.includes(section) &&
      (section !== 'eggs' || hasSectionContent(form.getValues(), section)),
  );
  return (
    <>
      <VisitBasicsCard />
      <Card unpadded style={styles.card}>
        <RepeatLastVisit />
        <ProcedureFields />
        {usualSections.map(section => (
          <SectionFields key={section} section={section} />
        ))}
      </Card>
      <Card unpadded style={styles.card}>
        <CostFields />
      </Card>
      <Card unpadded>
        {optionalSections.map((section, index) => (
          <Fragment key={section}>
            {index > 0 && <Divider />}
            <OptionalSection section={section} />
          </Fragment>
        ))}
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: 12, paddingBottom: 8 },
});
