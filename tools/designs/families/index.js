import amalfiLemon from './amalfiLemon';
import balloonGarland from './balloonGarland';
import bauhaus from './bauhaus';
import blastOff from './blastOff';
import blushPeony from './blushPeony';
import capToss from './capToss';
import casinoNight from './casinoNight';
import celestial from './celestial';
import cloudNine from './cloudNine';
import comicPop from './comicPop';
import confettiPop from './confettiPop';
import crescentNight from './crescentNight';
import decoGold from './decoGold';
import desertArch from './desertArch';
import eucalyptus from './eucalyptus';
import evergreen from './evergreen';
import filmReel from './filmReel';
import galleryWhite from './galleryWhite';
import groovy from './groovy';
import harvest from './harvest';
import hauntedNight from './hauntedNight';
import kente from './kente';
import lanternFestival from './lanternFestival';
import littleWhale from './littleWhale';
import loveLetter from './loveLetter';
import marigold from './marigold';
import midnightFireworks from './midnightFireworks';
import mirrorBall from './mirrorBall';
import neonGrid from './neonGrid';
import papelPicado from './papelPicado';
import pomegranate from './pomegranate';
import ribbonBow from './ribbonBow';
import signal from './signal';
import skyline from './skyline';
import snowfall from './snowfall';
import sprinkleCake from './sprinkleCake';
import stringLights from './stringLights';
import summit from './summit';
import terrazzo from './terrazzo';
import tropicalLuau from './tropicalLuau';
import varsity from './varsity';
import viewfinder from './viewfinder';
import wildflower from './wildflower';
import woodland from './woodland';
import yearbook from './yearbook';

// The gallery shows the families in this order.
export const FAMILIES = [
  decoGold,
  desertArch,
  neonGrid,
  confettiPop,
  blushPeony,
  marigold,
  eucalyptus,
  filmReel,
  amalfiLemon,
  mirrorBall,
  cloudNine,
  summit,
  snowfall,
  balloonGarland,
  celestial,
  lanternFestival,
  tropicalLuau,
  galleryWhite,
  capToss,
  woodland,
  comicPop,
  wildflower,
  papelPicado,
  bauhaus,
  midnightFireworks,
  groovy,
  stringLights,
  littleWhale,
  crescentNight,
  casinoNight,
  sprinkleCake,
  terrazzo,
  varsity,
  hauntedNight,
  signal,
  pomegranate,
  blastOff,
  ribbonBow,
  harvest,
  yearbook,
  kente,
  skyline,
  evergreen,
  loveLetter,
  viewfinder,
];
