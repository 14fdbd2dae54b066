import type { PhoneConditions } from '@armrest/dev/phone/phoneConditions';
import { screen } from '@testing-library/react-native';
import { renderPairedApp } from './renderApp';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Renders the Paywall, 8 days after the first launch. */
export async function renderEndedTrial(conditions: Partial<PhoneConditions> = {}) {
  const app = await renderPairedApp();
  app.home.conditions.setState({ clockOffsetMs: 8 * DAY_MS, ...conditions });
  await screen.findByText('Your trial has ended');
  return app;
}
