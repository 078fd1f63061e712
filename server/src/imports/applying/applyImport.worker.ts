import { parentPort } from 'node:worker_threads';
import { openContext } from '../../context';
import { Refusal } from '../../http/failure';
import { applyImport } from './apply';
import type { ApplyReport, ApplyTask } from './applyThread';

const report = (message: ApplyReport) => parentPort?.postMessage(message);

async function carry({ settings, clockOffset, ownerId, id, choices }: ApplyTask) {
  const context = await openContext(settings, {
    now: () => Date.now() + clockOffset,
    pushSender: { send: (push) => report({ push }) },
  });
  const onProgress = (fraction: number) => report({ fraction });
  return applyImport(context, ownerId, id, { ...choices, onProgress }).finally(() => context.close());
}

/** A message keeps neither an error's class nor its code, so they are spelled out. */
function reportFailure(error: Error & { code?: string }) {
  const { message, code, stack } = error;
  report(
    error instanceof Refusal
      ? { refusal: [error.status, error.code, message, error.fields] }
      : { fault: { message, code, stack } },
  );
}

parentPort?.on('message', (task: ApplyTask) =>
  carry(task).then((outcome) => report({ outcome }), reportFailure),
);
report({ fraction: 0 });
