import { createSlice, isAnyOf, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { signedIn, signedOut } from './session';

const MAX_ANSWERS = 120;
/** Android cannot read back a stored value of more than 2 MB. */
const MAX_CHARACTERS = 800_000;

const keptAnswer = z.object({ key: z.string(), route: z.string(), json: z.string() });
type KeptAnswer = z.infer<typeof keptAnswer>;

/** Oldest first. */
export const storedOfflineCache = z.object({ answers: z.array(keptAnswer) });

const totalSize = (answers: KeptAnswer[]) =>
  answers.reduce((sum, { json }) => sum + json.length, 0);

/** Takes from the route that has most, so that browsing venues never pushes out the tickets. */
function dropOne(answers: KeptAnswer[]) {
  const counts = new Map<string, number>();
  for (const { route } of answers) counts.set(route, (counts.get(route) ?? 0) + 1);
  const most = Math.max(...counts.values());
  answers.splice(
    answers.findIndex(({ route }) => counts.get(route) === most),
    1,
  );
}

/** The answers of the reads marked `keepOffline`, for whoever is signed in now. */
export const offlineCache = createSlice({
  name: 'offlineCache',
  initialState: { answers: [] } as z.infer<typeof storedOfflineCache>,
  reducers: {
    answerKept(state, { payload }: PayloadAction<KeptAnswer>) {
      const answers = state.answers.filter(({ key }) => key !== payload.key);
      if (payload.json.length <= MAX_CHARACTERS / 2) answers.push(payload);
      while (answers.length > MAX_ANSWERS || totalSize(answers) > MAX_CHARACTERS) dropOne(answers);
      state.answers = answers;
    },
    answerDropped(state, { payload }: PayloadAction<string>) {
      state.answers = state.answers.filter(({ key }) => key !== payload);
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(signedIn, signedOut), () => ({ answers: [] })),
  selectors: {
    selectKeptJson: (state, key: string) => state.answers.find((kept) => kept.key === key)?.json,
  },
});

export type WithOfflineCache = WithSlice<typeof offlineCache>;
export const { answerKept, answerDropped } = offlineCache.actions;
export const { selectKeptJson } = offlineCache.selectors;
