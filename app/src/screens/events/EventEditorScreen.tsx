import { limits, serviceDayOf, type EventDetail, type Venue } from '@partiu/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StartFields } from '../../components/events/editor/StartFields';
import { TierFields } from '../../components/events/editor/TierFields';
import { useEventForm } from '../../components/events/editor/useEventForm';
import { WhereFields } from '../../components/events/editor/WhereFields';
import { counted } from '../../components/events/eventText';
import { FormTextField, PhotoField, SubmitButton } from '../../components/form';
import { QueryView } from '../../components/query';
import { Notice, Panel, Screen } from '../../components/ui';
import { useManagedVenue } from '../../hooks/useManagedVenue';
import type { ScreenProps } from '../../navigation/types';
import { useGetEventQuery } from '../../services/api/events';
import { useGetVenueQuery } from '../../services/api/venues';

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const venueQuery = useGetVenueQuery({ id: useManagedVenue().id });
  const eventQuery = useGetEventQuery(id ? { id } : skipToken);
  const title = t(id ? 'events.editor.editTitle' : 'events.manage.create');

  return (
    <QueryView query={venueQuery} screen={{ title }}>
      {(venue) =>
        id ? (
          <QueryView query={eventQuery} screen={{ title }}>
            {(event) => <EventEditor title={title} venue={venue} event={event} />}
          </QueryView>
        ) : (
          <EventEditor title={title} venue={venue} />
        )
      }
    </QueryView>
  );
}

function EventEditor({
  title,
  venue,
  event,
}: {
  title: string;
  venue: Venue;
  event?: EventDetail;
}) {
  const { t } = useTranslation();
  const form = useEventForm(venue, event);
  const [uploading, setUploading] = useState(false);
  const { control } = form;
  const { dirtyFields, errors } = form.formState;
  const onList = event?.confirmedCount ?? 0;
  const movesIt = dirtyFields.date || dirtyFields.time || dirtyFields.where;

  const footer = (
    <>
      {Object.keys(errors).length > 0 ? (
        <Notice tone="danger" message={t('events.editor.checkFields')} />
      ) : (
        onList > 0 &&
        movesIt && (
          <Notice icon="notifications" message={t('events.editor.willNotify', counted(onList))} />
        )
      )}
      <SubmitButton
        form={form}
        title={t(event ? 'common.save' : 'events.editor.publish')}
        disabled={uploading}
      />
    </>
  );

  return (
    <Screen scroll title={title} subtitle={venue.name} footer={footer}>
      {!venue.published && <Notice tone="warning" message={t('events.editor.hidden')} />}
      <Panel padded>
        <Controller
          control={control}
          name="poster"
          render={({ field }) => (
            <PhotoField
              label={t('events.editor.poster')}
              aspectRatio={16 / 9}
              value={field.value}
              onChange={field.onChange}
              onUploading={setUploading}
            />
          )}
        />
        <FormTextField control={control} name="name" label={t('events.editor.name')} />
        <FormTextField
          multiline
          control={control}
          name="description"
          label={t('events.editor.description')}
          limit={limits.description}
        />
      </Panel>
      <StartFields form={form} today={serviceDayOf(venue.localNow)} />
      <Panel padded title={t('events.editor.list')}>
        <FormTextField
          multiline
          control={control}
          name="lineup"
          autoCapitalize="words"
          label={t('events.editor.lineup')}
          hint={t('events.editor.lineupHint')}
        />
        <FormTextField
          control={control}
          name="capacity"
          kind="integer"
          label={t('events.editor.capacity')}
          hint={t('events.editor.capacityHint')}
        />
      </Panel>
      <TierFields form={form} />
      <WhereFields form={form} venue={venue} event={event} />
    </Screen>
  );
}
