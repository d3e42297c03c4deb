export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  jsonBytes: 2 * MEGABYTE,
  csvBytes: 150 * MEGABYTE,
  csvRows: 1_000_000,
  pdfBytes: 50 * MEGABYTE,
  pdfPages: 500,
  imageBytes: 25 * MEGABYTE,
  imagePixels: 100_000_000,
  slides: 200,
  layersPerSlide: 500,
  pageSize: 200,
} as const;
