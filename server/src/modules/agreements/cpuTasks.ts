import type { CpuTaskLoaders } from '../../platform/cpuPool';

export const agreementCpuTasks: CpuTaskLoaders = {
  inspectPdf: async () => (await import('./pdf/inspectPdf')).inspectPdf,
  stampPdf: async () => (await import('./pdf/stampPdf')).stampPdf,
  renderPdfPage: async () =>
    (await import('./pdf/renderPdfPage')).renderPdfPage,
  completePdf: async () => (await import('./pdf/completePdf')).completePdf,
};
