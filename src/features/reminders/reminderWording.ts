import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Preferences } from '../../domain/records/settings';
import type { DoseReminder, Reminder } from '../../domain/reminders/reminder';
import type { ReminderContent } from '../../domain/reminders/reminderContent';
import type { ReminderLabels } from '../../services/reminders/reminderService';
import type { Language } from '../../shared/language';
import {
  createLanguageFormatter,
  joinParts,
  type LanguageFormatter,
} from '../localisation/formatter';

export type WordingOptions = Pick<
  Preferences,
  'hideMedicationNames' | 'soundEnabled'
> & { formatter: LanguageFormatter };

type ReminderText = Pick<ReminderContent, 'title' | 'body' | 'subject'>;

/** Memoized for one plan, whose 50 reminders share most of their text. */
export const createPlanFormatter = (language: Language): LanguageFormatter => {
  const formatter = createLanguageFormatter(language);
  return {
    ...formatter,
    t: weakMapMemoize(formatter.t),
    formatDose: weakMapMemoize(formatter.formatDose),
    formatDate: weakMapMemoize(formatter.formatDate),
  };
};

export const formatDueTitle = (
  { t }: LanguageFormatter,
  hideMedicationNames: boolean,
): string =>
  hideMedicationNames
    ? t('reminders.notification.hiddenTitle')
    : t('reminders.notification.dueTitle');

const formatReminderTitle = (
  { kind, dose }: DoseReminder,
  { formatter, hideMedicationNames }: WordingOptions,
): string => {
  if (kind === 'advance')
    return formatter.t('reminders.notification.advanceTitle', {
      time: dose.time,
    });
  if (kind === 'followUp')
    return formatter.t('reminders.notification.followUpTitle');
  return formatDueTitle(formatter, hideMedicationNames);
};

/** A one-shot can ring late and a repeat can pass its end, so each states the dates it applies to. */
const formatDoseDate = (
  { kind, dose }: DoseReminder,
  { t, formatDate }: LanguageFormatter,
): string | null => {
  if (kind !== 'daily') return formatDate(dose.date, 'weekdayDayMonth');
  const { endDate } = dose.medication;
  return (
    endDate &&
    t('reminders.notification.until', { date: formatDate(endDate, 'dayMonth') })
  );
};

/** The text never includes a route, a clinic or a visit type. */
const formatReminderText = (
  reminder: Reminder,
  options: WordingOptions,
): ReminderText => {
  const { t, formatDate, formatDose } = options.formatter;
  if (reminder.kind === 'expiry') {
    return {
      title: t('reminders.notification.expiryTitle'),
      body: t('reminders.notification.expiryBody'),
      subject: '',
    };
  }
  if (reminder.kind === 'appointment') {
    const { date, time } = reminder.visit;
    const body = joinParts(formatDate(date, 'weekdayDayMonth'), time);
    return {
      title: t('reminders.notification.appointmentTitle'),
      body,
      subject: body,
    };
  }
  const { medication, dose, unit, time } = reminder.dose;
  const subject = options.hideMedicationNames
    ? ''
    : joinParts(medication.name, formatDose(dose, unit));
  return {
    title: formatReminderTitle(reminder, options),
    body: joinParts(subject, time, formatDoseDate(reminder, options.formatter)),
    subject,
  };
};

export const buildReminderContent = (
  reminder: Reminder,
  options: WordingOptions,
): ReminderContent => ({
  id: reminder.id,
  ...formatReminderText(reminder, options),
  hasSound: options.soundEnabled,
  payload: reminder,
});

export const buildReminderLabels = ({
  t,
}: LanguageFormatter): ReminderLabels => ({
  actions: {
    taken: t('reminders.notification.taken'),
    snooze: t('reminders.notification.snooze'),
  },
  soundChannel: t('reminders.channel.sound'),
  silentChannel: t('reminders.channel.silent'),
});
