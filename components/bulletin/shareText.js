import { hasExpired } from '../../domain/bulletin';
import { describeDayRatings } from './dangerText';
import { describeCells } from './problemText';

/** Returns the bulletin as a message. It is read later, so it has no "today" or "tomorrow". */
export function buildShareText({ t, formatters, bulletin, rangeName, nowMs }) {
  const { formatCalendarDate, formatDate, formatTime, formatTimeZone, localizeField } = formatters;
  const formatInstant = (instant) =>
    t('conditions.time.dayAtTime', {
      day: formatDate(instant, 'long'),
      time: `${formatTime(instant)} ${formatTimeZone(instant)}`,
    });
  const specialWarning = localizeField(bulletin, 'special_warning');

  const paragraphs = [
    [
      [t('bulletin.title'), rangeName].filter(Boolean).join(' · '),
      hasExpired(bulletin, nowMs) && t('bulletin.expired.title').toUpperCase(),
      t('bulletin.issued', { time: formatInstant(bulletin.issued_at) }),
      t('bulletin.validUntil', { time: formatInstant(bulletin.valid_until) }),
    ],
    [specialWarning && t('bulletin.specialWarning'), specialWarning],
    [
      bulletin.amended_at && t('bulletin.amendedOn', { time: formatInstant(bulletin.amended_at) }),
      localizeField(bulletin, 'amendment'),
    ],
    [localizeField(bulletin, 'headline')],
    ...bulletin.days.map((day) => [formatCalendarDate(day.date), describeDayRatings(t, day)]),
    ...bulletin.problems.map(({ type, cells }) => [
      t(`bulletin.problemType.${type}`),
      describeCells(t, cells),
    ]),
    [localizeField(bulletin, 'advice')],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
