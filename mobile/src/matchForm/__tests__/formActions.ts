import type { MatchSummary, Page } from '@nearpost/domain';
import { screen } from '@testing-library/react-native';

import { getMatchDetail } from '../../../../server/testing/factories/matches';
import type { TestPlayer } from '../../../../server/testing/factories/players';
import { getSuccessBody } from '../../../../server/testing/factories/responses';
import { enterText, pressButton } from '../../../testing/actions';

/** Presses Continue, and waits for the step with the 1-based `stepNumber`. */
export async function continueToStep(stepNumber: number) {
  await pressButton('Continue');
  await screen.findByLabelText(new RegExp(`^Step ${stepNumber} of`));
}

export async function openCreateMatch() {
  // The floating button is replaced by the empty state's when the list loads.
  await screen.findByText('No matches on this date');
  await pressButton('Create a match');
}

export async function selectStadium(name: string) {
  await pressButton(/^Stadium:/);
  await pressButton(new RegExp(`^${name},`));
}

/** Fills in a general match at the existing Lea Meadow, with the fee "£6 each", up to the review step. */
export async function fillInMatch(date: string) {
  await openCreateMatch();
  await continueToStep(2);
  await selectStadium('Lea Meadow');
  await enterText('Date', date);
  await continueToStep(3);
  await enterText('Fee (optional)', '£6 each');
  await continueToStep(4);
}

export async function postMatch() {
  await pressButton('Post match');
  await screen.findByText('Match posted');
}

export async function getUpcomingMatches(host: TestPlayer) {
  const { items } = await getSuccessBody<Page<MatchSummary>>(host.api.get('/users/me/schedule'));
  return Promise.all(items.map((match) => getMatchDetail(host, match)));
}
