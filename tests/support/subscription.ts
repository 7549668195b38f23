import { fill, screen, tap } from './app';

export async function passParentalGate() {
  const question = screen.getByText(/^What is \d+ × \d+\?$/).props.children;
  const [first, second] = question.match(/\d+/g);
  await fill('Parent’s answer', String(first * second));
  await tap('Continue');
}

export async function subscribe() {
  await tap('Subscribe');
  await passParentalGate();
}
