import {ApiError, isApiError, UnreachableError, type ApiCall} from '@hayamimi/core';
import {useConnection} from '../stores/connection';
import {endSession, openSession, useSession} from '../stores/session';
import {apiWithToken} from './http';

const callInSession: ApiCall = async (endpoint, ...request) => {
  const token = await openSession();
  const isCurrent = () => useSession.getState().token === token;
  try {
    const reply = await apiWithToken(token)(endpoint, ...request);
    // A late reply must not put the previous account's data into the new one's stores.
    if (endpoint.reply && !isCurrent()) {
      throw new ApiError('unauthorized', 'The session ended before the reply came.');
    }
    return reply;
  } catch (error) {
    if (isApiError(error, 'unauthorized') && isCurrent()) {
      await endSession();
    }
    throw error;
  }
};

/** Calls the backend as this phone's account, and notes whether it answered. */
export const api: ApiCall = async (endpoint, ...request) => {
  if (!useConnection.getState().hasNetwork) {
    throw new UnreachableError('The phone has no network.');
  }
  try {
    const reply = await callInSession(endpoint, ...request);
    useConnection.setState({serverAnswers: true});
    return reply;
  } catch (error) {
    if (error instanceof UnreachableError && !request[0]?.signal?.aborted) {
      useConnection.setState({serverAnswers: false});
    }
    throw error;
  }
};
