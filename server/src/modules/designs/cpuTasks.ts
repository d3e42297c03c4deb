import type { CpuTaskLoaders } from '../../platform/cpuPool';

export const designCpuTasks: CpuTaskLoaders = {};
