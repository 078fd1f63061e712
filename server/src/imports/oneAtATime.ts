import { Refusal } from '../http/failure';

const MOST_WAITING = 16;

/** A queue for work that takes much memory. When it is full, more work is refused at once. */
export function oneAtATime() {
  let last: Promise<unknown> = Promise.resolve();
  let waiting = 0;
  const leave = () => (waiting -= 1);

  return <Result>(job: () => Promise<Result>): Promise<Result> => {
    if (waiting >= MOST_WAITING)
      throw new Refusal(503, 'busy', 'Many imports are under way. Try again in a minute');
    waiting += 1;
    const turn = last.then(job);
    last = turn.then(leave, leave);
    return turn;
  };
}
