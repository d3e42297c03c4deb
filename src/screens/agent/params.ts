export type AgentParams = {
  AgentHistory: { id?: string } | undefined;
  AgentRun: { id: string };
  AgentSettings: undefined;
};
