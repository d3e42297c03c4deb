import type { CpuTaskLoaders } from '../../platform/cpuPool';

export const agreementCpuTasks: CpuTaskLoaders = {};
