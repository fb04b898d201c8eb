import type { eventEndpoints } from '@partiu/contract';
import { defineModule } from '../../module';
import { cancelEvent } from './callOff';
import { getDoorList, setDoorArrival } from './doorList';
import { createEvent, duplicateEvent, updateEvent } from './editing';
import { joinList, leaveList } from './guestList';
import { getEvent, listMyEvents, listVenueEvents } from './listings';
import { searchEvents } from './nearby';
import { remindLists } from './reminders';

export const events = defineModule<typeof eventEndpoints>(
  {
    searchEvents,
    listVenueEvents,
    listMyEvents,
    getEvent,
    createEvent,
    updateEvent,
    cancelEvent,
    duplicateEvent,
    joinList,
    leaveList,
    getDoorList,
    setDoorArrival,
  },
  { sweeps: { remindLists } },
);
