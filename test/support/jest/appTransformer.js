const sucraseJest = require('@sucrase/jest-plugin');
const babelJest = require('babel-jest');

const WORKLET_SOURCE_PATTERN = /'(worklet'|react-native-(gesture-handler|reanimated|worklets))/;

/** Uses Babel for a file that can hold a worklet, and Sucrase for every other. */
exports.createTransformer = ({ babelOptions, sucraseOptions }) => {
  const babelTransformer = babelJest.createTransformer(babelOptions);
  return {
    process: (source, path, options) =>
      WORKLET_SOURCE_PATTERN.test(source)
        ? babelTransformer.process(source, path, options)
        : sucraseJest.process(source, path, { ...options, transformerConfig: sucraseOptions }),
  };
};
