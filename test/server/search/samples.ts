export const operationSamples = {
  search_list: () => ({ q: 'harbour' }),
};
