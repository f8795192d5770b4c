import { renderAsync } from '@testing-library/react-native';
import { type MeasureLayoutOnSuccessCallback, ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { SheetBody } from '../ui/SheetBody';

function mockFocusedInput(top: number) {
  const input = {
    measureLayout: (_ancestor: unknown, onSuccess: MeasureLayoutOnSuccessCallback) =>
      onSuccess(0, top, 280, 50),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as TextInput);
}

function emitKeyboardDidShow() {
  const [, listener] = (KeyboardEvents.addListener as jest.Mock).mock.lastCall;
  listener();
}

it('scrolls to the label of the focused input when the keyboard opens', async () => {
  await renderAsync(
    <SheetBody>
      <TextInput />
    </SheetBody>,
  );
  mockFocusedInput(300);

  emitKeyboardDidShow();

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 260 });
});
