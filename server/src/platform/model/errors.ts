import { ProblemError } from '../errors';

// The app retries 502 and 503. A failure that an immediate retry would only repeat is a 424.
const MODEL_FAILURES = {
  model_not_configured: {
    status: 424,
    detail:
      'No AI model is connected. Ask whoever runs your Worksprig server to set one up.',
  },
  model_unavailable: {
    status: 502,
    detail: 'The AI model can’t be reached right now.',
  },
  model_loading: {
    status: 503,
    detail: 'The AI model is busy or still starting. Try again in a minute.',
  },
  model_timeout: {
    status: 424,
    detail: 'The AI model took too long to answer.',
  },
  model_rejected: {
    status: 424,
    detail:
      'The AI model refused the request. If a shorter message fails too, ask whoever runs your Worksprig server to check its settings.',
  },
  model_invalid_reply: {
    status: 424,
    detail: 'The AI model’s answer couldn’t be read.',
  },
  model_empty_reply: {
    status: 424,
    detail: 'The AI model gave an empty answer.',
  },
};

export class ModelError extends ProblemError {
  constructor(code: keyof typeof MODEL_FAILURES) {
    const { status, detail } = MODEL_FAILURES[code];
    super(status, code, detail);
  }
}
