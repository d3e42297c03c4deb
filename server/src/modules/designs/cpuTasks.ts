import type { CpuTaskLoaders } from '../../platform/cpuPool';

export const designCpuTasks: CpuTaskLoaders = {
  designs_render_pdf: async () => (await import('./renderPdf')).renderPdf,
  designs_render_png: async () => (await import('./renderPng')).renderPng,
};
