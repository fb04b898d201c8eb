import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import * as field from '../fields';

const tonight = z.object({
  date: z.string(),
  covers: z.number(),
  tables: z.number(),
  arrivedTables: z.number(),
  waitingRequests: z.number(),
  checkIns: z.number(),
  events: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      localStartsAt: z.string(),
      confirmedCount: z.number(),
      capacity: z.number().nullable(),
    }),
  ),
});
export type Tonight = z.input<typeof tonight>;

const weekFigures = z.object({
  firstDate: z.string(),
  requests: z.number(),
  medianAnswerMinutes: z.number().nullable(),
  noShows: z.number(),
  checkIns: z.number(),
  returningGuests: z.number(),
});
export type WeekFigures = z.input<typeof weekFigures>;

export const tonightEndpoints = defineEndpoints({
  getTonight: {
    method: 'GET',
    path: '/venues/:id/tonight',
    access: 'staff',
    summary: "Tonight's figures",
    output: tonight,
  },
  listWeekFigures: {
    method: 'GET',
    path: '/venues/:id/weeks',
    access: 'owner',
    summary: 'Figures for each of the last weeks, oldest first',
    output: field.pageOf(weekFigures),
  },
});
