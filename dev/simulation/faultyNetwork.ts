import type {PushResponse} from '@trajin/domain';
import {AxiosError, getAdapter, type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig} from 'axios';
import type {Random} from './random.ts';

const NETWORK_FAULTS = [
  'lostRequest',
  'lostResponse',
  'duplicateRequest',
  'delayedRequest',
  'errorBeforeCommit',
  'errorAfterCommit',
] as const;

const sendHttpRequest = getAdapter('http');

function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

function createGatewayError(config: InternalAxiosRequestConfig, status: number): AxiosError {
  const response = {status, statusText: '', headers: {}, config, data: '<html>Gateway error</html>'};
  return new AxiosError(`Request failed with status code ${status}`, undefined, config, null, response);
}

/** One device's link to the real server. */
export class FaultyNetwork {
  faultProbability = 0;
  /** Every `sent` result that the server gave, also in the responses that were lost. */
  readonly sentResults: {epoch: string; id: string; commitVersion: number}[] = [];
  private readonly delayedRequests: InternalAxiosRequestConfig[] = [];
  private readonly random: Random;
  private readonly logEvent: (name: string) => void;

  constructor(random: Random, logEvent: (name: string) => void) {
    this.random = random;
    this.logEvent = logEvent;
  }

  readonly httpAdapter: AxiosAdapter = async config => {
    if (this.faultProbability === 0 || !this.random.pickBoolean(this.faultProbability)) {
      return this.sendRequest(config);
    }
    const fault = this.random.pickItem(NETWORK_FAULTS);
    this.logEvent(fault);
    switch (fault) {
      case 'lostRequest':
        throw createNetworkError(config);
      case 'lostResponse':
        await Promise.allSettled([this.sendRequest(config)]);
        throw createNetworkError(config);
      case 'duplicateRequest': {
        const responses = [this.sendRequest(config), this.sendRequest(config)];
        await Promise.allSettled(responses);
        return responses[0];
      }
      case 'delayedRequest':
        this.delayedRequests.push({...config, signal: undefined});
        throw createNetworkError(config);
      case 'errorBeforeCommit':
        throw createGatewayError(config, 503);
      case 'errorAfterCommit':
        await Promise.allSettled([this.sendRequest(config)]);
        throw createGatewayError(config, 504);
    }
  };

  /** The server receives the requests that the device gave up on, after their retries. */
  async deliverDelayedRequests(): Promise<void> {
    for (const config of this.delayedRequests.splice(0)) {
      await Promise.allSettled([this.sendRequest(config)]);
    }
  }

  private async sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const response = await sendHttpRequest(config);
    if (config.url === '/sync/push') {
      const {epoch} = JSON.parse(config.data);
      const {results}: PushResponse = JSON.parse(response.data);
      this.sentResults.push(...results.filter(result => result.status === 'sent').map(result => ({...result, epoch})));
    }
    return response;
  }
}
