/** The parts of a chat-completions request that scripts read. */
export interface CompletionRequest {
  model: string;
  max_tokens: number;
  messages: {
    role: 'system' | 'user' | 'assistant' | 'tool';
    content: string | null;
    tool_call_id?: string;
    tool_calls?: {
      id: string;
      function: { name: string; arguments: string };
    }[];
  }[];
  tools?: {
    function: { name: string; description?: string; parameters?: object };
  }[];
}

export interface ScriptedReply {
  content?: string;
  /** String `arguments` are sent unchanged, so that a script can send malformed JSON. */
  toolCalls?: { name: string; arguments: object | string }[];
  finishReason?: 'stop' | 'length' | 'tool_calls';
  /** Defaults to one token for every 4 bytes. Null omits `usage`. */
  totalTokens?: number | null;
  /** Sent instead of a completion, as `application/json`. */
  rawResponse?: { status: number; body?: string };
}

/** Returns undefined for a request that another script should answer. */
export type ModelScript = (
  request: CompletionRequest,
) => ScriptedReply | undefined;
