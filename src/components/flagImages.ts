import type { ComponentType } from "react";
import type { SvgProps } from "react-native-svg";
import AT from "react-native-svg-circle-country-flags/src/flags/At";
import AU from "react-native-svg-circle-country-flags/src/flags/Au";
import BE from "react-native-svg-circle-country-flags/src/flags/Be";
import BG from "react-native-svg-circle-country-flags/src/flags/Bg";
import BR from "react-native-svg-circle-country-flags/src/flags/Br";
import CA from "react-native-svg-circle-country-flags/src/flags/Ca";
import CH from "react-native-svg-circle-country-flags/src/flags/Ch";
import CN from "react-native-svg-circle-country-flags/src/flags/Cn";
import CY from "react-native-svg-circle-country-flags/src/flags/Cy";
import CZ from "react-native-svg-circle-country-flags/src/flags/Cz";
import DE from "react-native-svg-circle-country-flags/src/flags/De";
import DK from "react-native-svg-circle-country-flags/src/flags/Dk";
import EE from "react-native-svg-circle-country-flags/src/flags/Ee";
import ES from "react-native-svg-circle-country-flags/src/flags/Es";
import EU from "react-native-svg-circle-country-flags/src/flags/Eu";
import FI from "react-native-svg-circle-country-flags/src/flags/Fi";
import FR from "react-native-svg-circle-country-flags/src/flags/Fr";
import GB from "react-native-svg-circle-country-flags/src/flags/Gb";
import GR from "react-native-svg-circle-country-flags/src/flags/Gr";
import HK from "react-native-svg-circle-country-flags/src/flags/Hk";
import HR from "react-native-svg-circle-country-flags/src/flags/Hr";
import HU from "react-native-svg-circle-country-flags/src/flags/Hu";
import ID from "react-native-svg-circle-country-flags/src/flags/Id";
import IE from "react-native-svg-circle-country-flags/src/flags/Ie";
import IL from "react-native-svg-circle-country-flags/src/flags/Il";
import IN from "react-native-svg-circle-country-flags/src/flags/In";
import IS from "react-native-svg-circle-country-flags/src/flags/Is";
import IT from "react-native-svg-circle-country-flags/src/flags/It";
import JP from "react-native-svg-circle-country-flags/src/flags/Jp";
import KR from "react-native-svg-circle-country-flags/src/flags/Kr";
import LT from "react-native-svg-circle-country-flags/src/flags/Lt";
import LU from "react-native-svg-circle-country-flags/src/flags/Lu";
import LV from "react-native-svg-circle-country-flags/src/flags/Lv";
import MT from "react-native-svg-circle-country-flags/src/flags/Mt";
import MX from "react-native-svg-circle-country-flags/src/flags/Mx";
import MY from "react-native-svg-circle-country-flags/src/flags/My";
import NL from "react-native-svg-circle-country-flags/src/flags/Nl";
import NO from "react-native-svg-circle-country-flags/src/flags/No";
import NZ from "react-native-svg-circle-country-flags/src/flags/Nz";
import PH from "react-native-svg-circle-country-flags/src/flags/Ph";
import PL from "react-native-svg-circle-country-flags/src/flags/Pl";
import PT from "react-native-svg-circle-country-flags/src/flags/Pt";
import RO from "react-native-svg-circle-country-flags/src/flags/Ro";
import SE from "react-native-svg-circle-country-flags/src/flags/Se";
import SG from "react-native-svg-circle-country-flags/src/flags/Sg";
import SI from "react-native-svg-circle-country-flags/src/flags/Si";
import SK from "react-native-svg-circle-country-flags/src/flags/Sk";
import TH from "react-native-svg-circle-country-flags/src/flags/Th";
import TR from "react-native-svg-circle-country-flags/src/flags/Tr";
import US from "react-native-svg-circle-country-flags/src/flags/Us";
import ZA from "react-native-svg-circle-country-flags/src/flags/Za";

/** The EU, its members and the countries with a euro reference rate. The package root would bundle 600 flags. */
export const FLAG_IMAGES: Record<string, ComponentType<SvgProps>> = {
  AT,
  AU,
  BE,
  BG,
  BR,
  CA,
  CH,
  CN,
  CY,
  CZ,
  DE,
  DK,
  EE,
  ES,
  EU,
  FI,
  FR,
  GB,
  GR,
  HK,
  HR,
  HU,
  ID,
  IE,
  IL,
  IN,
  IS,
  IT,
  JP,
  KR,
  LT,
  LU,
  LV,
  MT,
  MX,
  MY,
  NL,
  NO,
  NZ,
  PH,
  PL,
  PT,
  RO,
  SE,
  SG,
  SI,
  SK,
  TH,
  TR,
  US,
  ZA,
};
