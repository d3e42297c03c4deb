import { answerAsAgent } from './agentScript';
import { answerAsCoach } from './coachScript';
import type { CompletionRequest, ModelScript, ScriptedReply } from './script';

const DEV_SCRIPTS: ModelScript[] = [answerAsAgent, answerAsCoach];

/** Returns the reply of the first script that recognises `request`. */
export function runDevScripts(request: CompletionRequest): ScriptedReply {
  for (const script of DEV_SCRIPTS) {
    const reply = script(request);
    if (reply) {
      return reply;
    }
  }
  return {
    content:
      'I am a scripted stand-in and have no script for that. Set MODEL_URL to use a real model.',
  };
}
