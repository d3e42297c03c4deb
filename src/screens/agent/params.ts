export type AgentParams = {
  AgentRun: { id: string };
};
