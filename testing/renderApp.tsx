import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/app/App';
import { startTestRuntime } from './runtime';

/** The whole app, on its first screen. Takes the options of `startTestRuntime`. */
export async function renderApp(options = {}) {
  const runtime = await startTestRuntime(options);
  render(<App runtime={runtime} ready={runtime.started} />);
  await screen.findAllByRole('button', {}, { timeout: 60_000 });
  return runtime;
}

export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }, { timeout: 30_000 }));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label, {}, { timeout: 30_000 }), text);
}
