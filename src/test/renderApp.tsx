import {act, render} from '@testing-library/react-native';
import App from '../../App';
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
  render(<App services={services} />);
  await step();
}
