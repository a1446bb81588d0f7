/** /solve/<module>/<subType>?<field>=<value> opens a calculator with those inputs, over the tabs. */
export const linking = {
  prefixes: ['workings://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Formulas: 'formulas', Graph: 'graph', Settings: 'settings' } },
      Calculator: 'solve/:module/:subType',
      PushedSettings: 'preferences',
    },
  },
};
