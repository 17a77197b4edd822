const { default: Sequencer } = require('@jest/test-sequencer');

// On a cold cache a platform's first screen test compiles the whole app, and any beside it would
// compile it too. So one starts for each platform, and the rest wait behind the rules' tests.
module.exports = class extends Sequencer {
  sort(tests) {
    const sorted = super.sort(tests);
    const projectOf = ({ context }) => context.config.displayName.name;
    const first = ['ios', 'android'].map((platform) =>
      sorted.find((test) => projectOf(test) === platform && test.path.endsWith('.tsx')),
    );
    const rules = sorted.filter((test) => projectOf(test) === 'rules');
    return [...new Set([...first.filter(Boolean), ...rules, ...sorted])];
  }
};
