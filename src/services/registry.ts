import {ApiError, UnreachableError} from '@hayamimi/core';
import type {Services} from './types';

let provided: Services | undefined;

/** Kept outside React, because a push is handled while no screen is mounted. */
export function provideServices(handedIn: Services): void {
  provided = handedIn;
}

export function services(): Services {
  if (!provided) {
    throw new Error('The entry point has not handed in its services.');
  }
  return provided;
}

/** Records a fault. A refusal by the API, or a missing network, is not one. */
export function reportError(error: unknown): void {
  if (!(error instanceof ApiError || error instanceof UnreachableError)) {
    services().crashReporter.recordError(error);
  }
}
