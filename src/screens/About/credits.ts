interface Credit {
  name: string;
  attribution: string;
  licence: string;
}

export const CREDITS: Credit[] = [
  { name: "Nunito Sans", attribution: "Typeface © 2016 The Nunito Sans Project Authors", licence: "SIL OFL 1.1" },
  { name: "Ionicons", attribution: "Icons © Ionic", licence: "MIT" },
  { name: "Circle Flags", attribution: "Flags © HatScripts, packaged by Lukasz Kurant", licence: "MIT" },
  {
    name: "Natural Earth",
    attribution: "Country boundaries, which imply no view on the status of any territory",
    licence: "Public domain",
  },
  { name: "D3 and World Atlas", attribution: "Chart and map geometry © Mike Bostock", licence: "ISC" },
  {
    name: "Open-source libraries",
    attribution:
      "React, React Native and its community modules, Expo, React Navigation, Redux Toolkit, Redux Persist, " +
      "Reanimated, Gesture Handler, Bottom Sheet, FlashList, Axios, date-fns, Valibot, Papa Parse, " +
      "write-excel-file and unicode-segmenter, each © its authors",
    licence: "MIT",
  },
];
