import { fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { FittedText } from '../ui/FittedText';

const TEAM_NAME = 'Wolverhampton FC';

function emitLayout(text: string, width: number) {
  const element = screen.getByText(text, { includeHiddenElements: true });
  fireEvent(element, 'layout', { nativeEvent: { layout: { width } } });
}

async function renderInColumn(text: string, columnWidth: number) {
  await renderAsync(<FittedText>{text}</FittedText>);
  emitLayout(text, columnWidth);
}

it('keeps the font size when the widest word fits the column', async () => {
  await renderInColumn(TEAM_NAME, 120);

  emitLayout('Wolverhampton', 113);

  expect(screen.getByText(TEAM_NAME)).toHaveStyle({ fontSize: 14 });
});

it('reduces the font size until the widest word fits the column', async () => {
  await renderInColumn(TEAM_NAME, 100);

  emitLayout('Wolverhampton', 113);

  expect(screen.getByText(TEAM_NAME)).toHaveStyle({ fontSize: 12 });
});

it('truncates to one line when the word fits only below the minimum font scale', async () => {
  await renderInColumn(TEAM_NAME, 80);

  emitLayout('Wolverhampton', 113);

  expect(screen.getByText(TEAM_NAME)).toHaveProp('numberOfLines', 1);
});

it('hides the measured word from screen readers', async () => {
  await renderInColumn(TEAM_NAME, 100);

  expect(screen.queryByText('Wolverhampton')).toBeNull();
});

it('does not measure a script that wraps between characters', async () => {
  const stadiumName = '駒沢オリンピック公園総合運動場';

  await renderInColumn(stadiumName, 100);

  expect(screen.getAllByText(stadiumName, { includeHiddenElements: true })).toHaveLength(1);
});
