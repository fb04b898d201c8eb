import {
  compareSlots,
  serviceDayOf,
  weekdayOf,
  weekdays,
  type Venue,
  type Weekday,
} from '@partiu/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatOpeningHours } from '../../../utils/format';
import { Notice, PanelRow, Row, Sheet, Text } from '../../ui';

const CLOSED_DATES_SHOWN = 8;

/** Today's hours, opening the whole week's. */
export function HoursRow({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const today = serviceDayOf(venue.localNow);
  const closedDates = venue.closedDates
    .filter((date) => date >= today)
    .sort()
    .slice(0, CLOSED_DATES_SHOWN);
  const spansOf = (day: Weekday) =>
    [...(venue.hours[day] ?? [])]
      .sort((a, b) => compareSlots(a.opens, b.opens))
      .map((span) =>
        span.opens === span.closes ? t('discover.venue.allDay') : formatOpeningHours(span),
      );
  const hours = closedDates.includes(today) ? '' : spansOf(weekdayOf(today)).join(', ');

  return (
    <>
      <PanelRow
        icon="time"
        tone={venue.openNow ? 'success' : 'neutral'}
        title={t(venue.openNow ? 'discover.venue.open' : 'discover.venue.closed')}
        subtitle={
          hours
            ? t('discover.venue.today', { hours })
            : t(venue.openNow ? 'discover.venue.hours' : 'discover.venue.closedToday')
        }
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('discover.venue.hours')}
        subtitle={venue.name}
      >
        {weekdays.map((day) => {
          const look =
            day === weekdayOf(today) ? ({ variant: 'bodyStrong', tone: 'link' } as const) : {};
          return (
            <Row accessible wrap key={day} align="flex-start" justify="space-between">
              <Text {...look}>{t(`common.weekdays.${day}`)}</Text>
              <Text tone="secondary" align="right" {...look}>
                {spansOf(day).join('\n') || t('discover.venue.closedDay')}
              </Text>
            </Row>
          );
        })}
        {closedDates.length > 0 && (
          <Notice
            tone="warning"
            icon="calendar"
            message={t('discover.venue.closedDates', {
              dates: closedDates.map((date) => formatDate(date, 'dayMonth')).join(', '),
            })}
          />
        )}
      </Sheet>
    </>
  );
}
