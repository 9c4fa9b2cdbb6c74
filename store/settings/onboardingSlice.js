import { createSlice } from '@reduxjs/toolkit';

export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState: { isComplete: false },
  reducers: {
    onboardingCompleted(state) {
      state.isComplete = true;
    },
  },
  selectors: { selectIsOnboarded: (state) => state.isComplete },
});

export const { onboardingCompleted } = onboardingSlice.actions;
export const { selectIsOnboarded } = onboardingSlice.selectors;
