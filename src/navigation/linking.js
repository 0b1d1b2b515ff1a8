export const DOCUMENT_TITLE = { formatter: () => "Ninthpan" };

export const LINKING = {
  prefixes: ["ninthpan://"],
  config: {
    path: "app",
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: { Home: "", Recipes: "recipes", Prep: "prep", Timers: "timers", Manage: "manage" },
      },
      SignIn: "sign-in",
      ChooseLocation: "choose-location",
      Locations: "locations",
      Recipe: "recipes/:id",
      RunningTimers: "timers/running",
      UseBy: "use-by",
      Notices: "notices",
      PrintLog: "print-log",
      Discards: "manage/discards",
      Acknowledgements: "manage/acknowledgements",
      Templates: "manage/templates",
      Export: "manage/export",
      RecipeEditor: "manage/recipes/:id",
      RecipeHistory: "manage/recipes/:id/history",
      Import: "manage/import",
      Review: "manage/review",
      Devices: "manage/devices",
    },
  },
};
