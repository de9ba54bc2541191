import { setImmediate } from 'node:timers/promises';

interface QueuedItem<Input, Output> {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

interface BatchQueueOptions<Input, Output> {
  /** Returns one output per input, in the same order. */
  processBatch: (inputs: Input[]) => Promise<Output[]>;
  /** Inputs of one partition are processed in order. Partitions run concurrently. */
  getPartition: (input: Input) => number;
  maxBatchSize: number;
}

/**
 * Returns a function that queues one input. A batch holds the inputs that arrived while the
 * partition's previous batch ran, so an idle queue adds no delay.
 */
export function createBatchQueue<Input, Output>({
  processBatch,
  getPartition,
  maxBatchSize,
}: BatchQueueOptions<Input, Output>): (input: Input) => Promise<Output> {
  const activeQueues = new Map<number, QueuedItem<Input, Output>[]>();

  async function drainQueue(partition: number, queue: QueuedItem<Input, Output>[]): Promise<void> {
    activeQueues.set(partition, queue);
    while (queue.length > 0) {
      // Lets the inputs of sockets that are already readable join the batch.
      await setImmediate();
      const batch = queue.splice(0, maxBatchSize);
      try {
        const outputs = await processBatch(batch.map((item) => item.input));
        outputs.forEach((output, index) => batch[index]?.resolve(output));
      } catch (error) {
        for (const item of batch) item.reject(error);
      }
    }
    activeQueues.delete(partition);
  }

  return (input) =>
    new Promise((resolve, reject) => {
      const partition = getPartition(input);
      const queue = activeQueues.get(partition);
      if (queue) queue.push({ input, resolve, reject });
      else void drainQueue(partition, [{ input, resolve, reject }]);
    });
}
