import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import App from '../../App';
import {queryClient} from '../services/queryClient';
import {settled} from './phone';

/** Runs a step, then lets its requests finish and the lists draw. */
export async function step(action = () => {}) {
  await act(async () => {
    await action();
    await settled();
  });
  for (let round = 0; round < 3; round++) {
    await act(() => jest.advanceTimersByTimeAsync(200));
  }
}

export async function renderApp(services) {
  jest.useFakeTimers();
  global.WebSocket = class {
    close() {}
  };
  AppState.addEventListener.mockClear();
  queryClient.clear();
  render(<App services={services} />);
  await step();
}

/** Presses the last control with this text, which is the dialog's where a row has the same text. */
export const pressText = text => step(() => fireEvent.press(screen.getAllByText(text).at(-1)));

export const pressLabel = label => step(() => fireEvent.press(screen.getByLabelText(label)));

export async function resumeFromBackground() {
  for (const state of ['background', 'active']) {
    await step(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
    );
  }
}
