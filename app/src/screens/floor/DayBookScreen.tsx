import { isBookableDate } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { BookList } from '../../components/floor/BookList';
import { DayPicker } from '../../components/form';
import { IconButton, Screen } from '../../components/ui';
import { useManagedVenue } from '../../hooks/useManagedVenue';
import { useRefreshInView } from '../../hooks/useRefreshInView';
import type { ScreenProps } from '../../navigation/types';
import { beats } from '../../services/api';
import { useGetDayBookQuery } from '../../services/api/floor';

export function DayBookScreen({ route, navigation }: ScreenProps<'DayBook'>) {
  const { t } = useTranslation();
  const { id } = useManagedVenue();
  // Today is asked for without a date, so that a book left open turns with the day.
  const date = route.params?.date;
  const query = useGetDayBookQuery({ id, date });
  useRefreshInView(query.refetch, beats.live);
  const today = query.data?.today;

  return (
    <Screen
      large
      title={t('floor.book.title')}
      actions={
        <IconButton
          icon="add"
          tone="link"
          label={t('floor.new.title')}
          onPress={() =>
            navigation.navigate(
              'NewBooking',
              date && today && isBookableDate(date, today) ? { date } : undefined,
            )
          }
        />
      }
    >
      <BookList
        query={query}
        dayPicker={
          !!today && (
            <DayPicker
              anyDay
              today={today}
              value={date ?? today}
              onChange={(picked) =>
                navigation.setParams({ date: picked === today ? undefined : picked })
              }
            />
          )
        }
      />
    </Screen>
  );
}
