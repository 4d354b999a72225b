import type {Executor} from '../tables.ts';

export abstract class Repository {
  protected readonly executor: Executor;

  constructor(executor: Executor) {
    this.executor = executor;
  }
}
