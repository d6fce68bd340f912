import { v4 } from 'uuid';
import type { CommandContext } from '../domain/command';

export function createId(): string {
  return v4();
}

export function createCommandContext(): CommandContext {
  return { now: Date.now(), createId };
}
