/** AccountPublic */
export interface AccountPublic {
  /**
   * Id
   * @format uuid
   */
  id: string;
  /**
   * Accountid
   * @format uuid
   */
  accountId: string;
  /**
   * Createdat
   * @format date-time
   */
  createdAt: string;
  /**
   * Updatedat
   * @format date-time
   */
  updatedAt: string;
  /** Serverupdatedat */
  serverUpdatedAt: string;
  /** Businessname */
  businessName?: string | null;
  /** Logoassetid */
  logoAssetId?: string | null;
  /**
   * Country
   * @pattern ^[A-Z]{2}$
   */
  country: string;
  /** Currency */
  currency: string;
  /** Timezone */
  timeZone: string;
  /** Exitpin */
  exitPin?: string | null;
  /** Paymentinstructions */
  paymentInstructions?: string | null;
  /**
   * Owneruserid
   * @format uuid
   */
  ownerUserId: string;
}
/** AccountUpdate */
export interface AccountUpdate {
  /**
   * Businessname
   * @default null
   */
  businessName?: string | null;
  /**
   * Logoassetid
   * @default null
   */
  logoAssetId?: string | null;
  /**
   * Country
   * @pattern ^[A-Z]{2}$
   */
  country: string;
  /** Currency */
  currency: string;
  /** Timezone */
  timeZone: string;
  /**
   * Exitpin
   * @default null
   */
  exitPin?: string | null;
  /**
   * Paymentinstructions
   * @default null
   */
  paymentInstructions?: string | null;
}
/** AssetCreate */
export interface AssetCreate {
  /** Kind */
  kind: "original" | "print" | "logo" | "designImage" | "composition" | "music";
  /**
   * Eventid
   * @default null
   */
  eventId?: string | null;
  /**
   * Captureid
   * @default null
   */
  captureId?: string | null;
  /**
   * Shotindex
   * @default null
   */
  shotIndex?: number | null;
}
/** AssetPublic */
export interface AssetPublic {
  /**
   * Id
   * @format uuid
   */
  id: string;
  /**
   * Accountid
   * @format uuid
   */
  accountId: string;
  /**
   * Createdat
   * @format date-time
   */
  createdAt: string;
  /**
   * Updatedat
   * @format date-time
   */
  updatedAt: string;
  /** Serverupdatedat */
  serverUpdatedAt: string;
  /** Kind */
  kind: "original" | "print" | "logo" | "designImage" | "composition" | "music";
  /**
   * Eventid
   * @default null
   */
  eventId?: string | null;
  /**
   * Captureid
   * @default null
   */
  captureId?: string | null;
  /**
   * Shotindex
   * @default null
   */
  shotIndex?: number | null;
  /** Remoteurl */
  remoteUrl: string | null;
  /** Contenttype */
  contentType: string | null;
  /** Md5 */
  md5: string | null;
}
/** BoothSessionCreate */
export interface BoothSessionCreate {
  /**
   * Eventid
   * @format uuid
   */
  eventId: string;
  /**
   * Source
   * @default "booth"
   */
  source?: "booth" | "virtual" | "station";
}
/** BoothSessionPublic */
export interface BoothSessionPublic {
  /**
   * Id
   * @format uuid
   */
  id: string;
  /**
   * Accountid
   * @format uuid
   */
  accountId: string;
  /**
   * Createdat
   * @format date-time
   */
  createdAt: string;
  /**
   * Updatedat
   * @format date-time
   */
  updatedAt: string;
  /** Serverupdatedat */
  serverUpdatedAt: string;
  /**
   * Eventid
   * @format uuid
   */
  eventId: string;
  /**
   * Source
   * @default "booth"
   */
  source?: "booth" | "virtual" | "station";
}
/** BoothStatusPublic */
export interface BoothStatusPublic {
  /**
   * Id
   * @format uuid
   */
  id: string;
  /**
   * Accountid
   * @format uuid
   */
  accountId: string;
  /**
   * Createdat
   * @format date-time
   */
  createdAt: string;
  /**
   * Updatedat
   * @format date-time
   */
  updatedAt: string;
  /** Serverupdatedat */
  serverUpdatedAt: string;
  /**
   * Eventid
   * @format uuid
   */
  eventId: string;
  /** Activity */
  activity:
    | "open"
    | "paused"
    | "outside_hours"
    | "finished"
    | "storage_full"
    | "camera_unavailable";
  /** Batterypercent */
  batteryPercent: number | null;
  /** Ischarging */
  isCharging: boolean;
  /**
   * Freebytes
   * @min 0
   * @max 9007199254740992
   */
  freeBytes: number;
  /** Printerstate */
  printerState:
    | "ready"
    | "paper_out"
    | "paper_jam"
    | "ink_out"
    | "cover_open"
    | "printer_unavailable"
    | null;
  /** Sheetsleft */
  sheetsLeft: number | null;
  /**
   * Unsentcount
   * @min 0
   * @max 1000000000
   */
  unsentCount: number;
  /** Devicelabel */
  deviceLabel: string;
  /**
   * Lastseenat
   * @format date-time
   */
  lastSeenAt: string;
}
/** CamelModel */
export type CamelModel = object;
/** CapturePublic */
export interface CapturePublic {
  /**
   * Id
   * @format uuid
   */
  id: string;
  /**
   * Accountid
   * @format uuid
   */
  accountId: string;
  /**
   * Createdat
   * @format date-time
   */
  createdAt: string;
  /**
   * Updatedat
   * @format date-time
   */
  updatedAt: string;
  /** Serverupdatedat */
  serverUpdatedAt: string;
  /**
   * Eventid
   * @format uuid
   */
  eventId: string;
  /** Sessionid */
  sessionId?: string | null;
  /** Mode */
  mode:
    | "photo"
    | "gif"
    | "boomerang"
    | "slowmo"
    | "video"
    | "v360"
    | "group"
    | "multi"
    | "ar"
    | "mask"
    | "glam"
    | "greenscreen";
  /**
   * Guesttoken
   * @format uuid
   */
  guestToken: string;
  /**
   * Approved
   * @default true
   */
  approved?: boolean;
  /** Durations */
  durationS?: number | null;
  /** Framerate */
  frameRate?: number | null;
  renderSettings?: RenderSettings | null;
  /** Isprivate */
  isPrivate: boolean;
  /** Renderstatus */
  renderStatus: "queued" | "rendering" | "done" | "failed" | null;
  /** Renderprogress */
  renderProgress: number;
  /** Rendererror */
  renderError: "damaged_recording" | "server_error" | null;
  /** Renderedat */
  renderedAt: string | null;
  /** Remoteurl */
  remoteUrl: string | null;
  /** Thumbnailurl */
  thumbnailUrl: string | null;
  /** Mediatype */
  mediaType: string | null;
  /** Md5 */
  md5: string | null;
  /** Width */
  width: number | null;
  /** Height */
  height: number | null;
}
/** CaptureUpdate */
export interface CaptureUpdate {
  /**
   * Eventid
   * @format uuid
   */
  eventId: string;
  /**
   * Sessionid
   * @default null
   */
  sessionId?: string | null;
  /** Mode */
  mode:
    | "photo"
    | "gif"
    | "boomerang"
    | "slowmo"
    | "video"
    | "v360"
    | "group"
    | "multi"
    | "ar"
    | "mask"
    | "glam"
    | "greenscreen";
  /**
   * Guesttoken
   * @format uuid
   */
  guestToken: string;
  /**
   * Approved
   * @default true
   */
  approved?: boolean;
  /**
   * Durations
   * @default null
   */
  durationS?: number | null;
  /**
   * Framerate
   * @default null
   */
  frameRate?: number | null;
  /** @default null */
  renderSettings?: RenderSettings | null;
}
/**
 * Composition
 * A design exported for the server: background, then photos in slots, then overlay.
 */
export interface Composition {
  /**
   * Inputhash
   * @maxLength 64
   */
  inputHash: string;
  /**
   * Width
   * @min 1
   * @max 1920
   */
  width: number;
  /**
   * Height
   * @min 1
   * @max 1920
   */
  height: number;
  /**
   * Backgroundassetid
   * @format uuid
   */
  backgroundAssetId: string;
  /**
   * Overlayassetid
   * @format uuid
   */
  overlayAssetId: string;
  /**
   * Slots
   * @maxItems 4
   * @minItems 1
   */
  slots: CompositionSlot[];
}
/** CompositionSlot */
export interface CompositionSlot {
  /** X */
  x: number;
  /** Y */
  y: number;
  /**
   * W
   * @exclusiveMin 0
   */
  w: number;
  /**
   * H
   * @exclusiveMin 0
   */
  h: number;
  /**
   * Rotation
   * @default 0
   */
  rotation?: number;
  /**
   * Shape
   * @default "rectangle"
   */
  shape?: "rectangle" | "rounded" | "circle" | "arch";
  /**
   * Cornerradius
   * @default 0
   */
  cornerRadius?: number;
  /**
   * Layerindex
   * @default 0
   */
  layerIndex?: number;
  /**
   * Borderwidth
   * @default 0
   */
  borderWidth?: number;
  /** Bordercolor */
  borderColor?: string | null;
}
/** ContactCreate */
export interface ContactCreate {
  /**
   * Eventid
   * @format uuid
   */
  eventId: string;
  /**
   * Email
   * @default null
   */
  email?: string | null;
  /**
   * Phone
   * @default null
   */
  phone?: string | null;
  /**
   * Consentat
   * @format date-time
   */
  consentAt: string;
  /**
   * Consenttext
   * @maxLength 20000
   */
  consentText: string;
  /**
   * Source
   * @default "booth"
   */
  source?: "booth" | "virtual" | "station";
}
/** ContactPublic */
export interface ContactPublic {
  /**
   * Id
   * @format uuid
   */
  id: string;
  /**
   * Accountid
   * @format uuid
   */
  accountId: string;
  /**
   * Createdat
   * @format date-time
   */
  createdAt: string;
  /**
   * Updatedat
   * @format date-time
   */
  updatedAt: string;
  /** Serverupdatedat */
  serverUpdatedAt: string;
  /**
   * Eventid
   * @format uuid
   */
  eventId: string;
  /**
   * Email
   * @default null
   */
  email?: string | null;
  /**
   * Phone
   * @default null
   */
  phone?: string | null;
  /**
   * Consentat
   * @format date-time
   */
  consentAt: string;
  /**
   * Consenttext
   * @maxLength 20000
   */
  consentText: string;
  /**
   * Source
   * @default "booth"
   */
  source?: "booth" | "virtual" | "station";
}
/** DesignPublic */
export interface DesignPublic {
  /**
   * Id
   * @format uuid
   */
  id: string;
  /**
   * Accountid
   * @format uuid
   */
  accountId: string;
  /**
   * Createdat
   * @format date-time
   */
  createdAt: string;
  /**
   * Updatedat
   * @format date-time
   */
  updatedAt: string;
  /** Serverupdatedat */
  serverUpdatedAt: string;
  /**
   * Name
   * @minLength 1
   * @maxLength 80
   */
  name: string;
  /** Size */
  size: "2x6" | "4x6" | "square" | "story";
  /** Orientation */
  orientation: "portrait" | "landscape";
  /**
   * Accentcolor
   * @pattern ^#[0-9A-Fa-f]{6}$
   */
  accentColor: string;
  /**
   * Layers
   * @maxItems 100
   */
  layers: Layer[];
  /**
   * Photoslots
   * @min 1
   * @max 4
   */
  photoSlots: number;
  /**
   * Isbuiltin
   * @default false
   */
  isBuiltIn?: boolean;
}
/** DesignUpdate */
export interface DesignUpdate {
  /**
   * Name
   * @minLength 1
   * @maxLength 80
   */
  name: string;
  /** Size */
  size: "2x6" | "4x6" | "square" | "story";
  /** Orientation */
  orientation: "portrait" | "landscape";
  /**
   * Accentcolor
   * @pattern ^#[0-9A-Fa-f]{6}$
   */
  accentColor: string;
  /**
   * Layers
   * @maxItems 100
   */
  layers: Layer[];
  /**
   * Photoslots
   * @min 1
   * @max 4
   */
  photoSlots: number;
}
/** DevicePublic */
export interface DevicePublic {
  /**
   * Id
   * @format uuid
   */
  id: string;
  /**
   * Accountid
   * @format uuid
   */
  accountId: string;
  /**
   * Createdat
   * @format date-time
   */
  createdAt: string;
  /**
   * Updatedat
   * @format date-time
   */
  updatedAt: string;
  /** Serverupdatedat */
  serverUpdatedAt: string;
  /**
   * Label
   * @minLength 1
   * @maxLength 80
   */
  label: string;
  /**
   * Userid
   * @format uuid
   */
  userId: string;
  /** Kind */
  kind: "phone" | "tablet";
  /** Lastsyncat */
  lastSyncAt: string | null;
}
/** DeviceUpdate */
export interface DeviceUpdate {
  /**
   * Label
   * @minLength 1
   * @maxLength 80
   */
  label: string;
}
/** EventPublic */
export interface EventPublic {
  /**
   * Id
   * @format uuid
   */
  id: string;
  /**
   * Accountid
   * @format uuid
   */
  accountId: string;
  /**
   * Createdat
   * @format date-time
   */
  createdAt: string;
  /**
   * Updatedat
   * @format date-time
   */
  updatedAt: string;
  /** Serverupdatedat */
  serverUpdatedAt: string;
  /**
   * Name
   * @minLength 1
   * @maxLength 80
   */
  name: string;
  /** Printedtitle */
  printedTitle?: string | null;
  /** Date */
  date?: string | null;
  /** Lastdate */
  lastDate?: string | null;
  /** Venue */
  venue?: string | null;
  /** Notes */
  notes?: string | null;
  /** Clientemail */
  clientEmail?: string | null;
  /**
   * Status
   * @default "draft"
   */
  status?: "draft" | "scheduled" | "live" | "ended" | "archived";
  /**
   * Modes
   * @maxItems 12
   * @minItems 1
   * @default ["photo"]
   */
  modes?: (
    | "photo"
    | "gif"
    | "boomerang"
    | "slowmo"
    | "video"
    | "v360"
    | "group"
    | "multi"
    | "ar"
    | "mask"
    | "glam"
    | "greenscreen"
  )[];
  /**
   * Defaultmode
   * @default "photo"
   */
  defaultMode?:
    | "photo"
    | "gif"
    | "boomerang"
    | "slowmo"
    | "video"
    | "v360"
    | "group"
    | "multi"
    | "ar"
    | "mask"
    | "glam"
    | "greenscreen";
  /**
   * Countdowns
   * @min 3
   * @max 10
   * @default 3
   */
  countdownS?: number;
  /** An event's settings for the still capture modes. */
  stillSettings?: StillSettings;
  /** An event's settings for the video capture modes. `spin` fields are for 360. */
  videoSettings?: VideoSettings;
  /** Designid */
  designId?: string | null;
  /** Singlephotodesignid */
  singlePhotoDesignId?: string | null;
  /** Accentcolor */
  accentColor?: string | null;
  /** Logoassetid */
  logoAssetId?: string | null;
  printComposition?: Composition | null;
  singlePhotoComposition?: Composition | null;
  videoComposition?: Composition | null;
  /**
   * Printsize
   * @default "2x6"
   */
  printSize?: "2x6" | "4x6" | "none";
  /**
   * Printcopies
   * @min 1
   * @max 4
   * @default 1
   */
  printCopies?: number;
  /** An event's print automation and limits. */
  printSettings?: PrintSettings;
  /**
   * Sharechannels
   * @maxItems 5
   * @default ["qr","email","sms","nearby"]
   */
  shareChannels?: ("email" | "sms" | "qr" | "nearby" | "station")[];
  /**
   * Consenttext
   * Empty selects the standard wording.
   * @maxLength 20000
   * @default ""
   */
  consentText?: string;
  /** Emailsubject */
  emailSubject?: string | null;
  /** Emailmessage */
  emailMessage?: string | null;
  /** Surveyid */
  surveyId?: string | null;
  /**
   * Dropofflock
   * @default false
   */
  dropOffLock?: boolean;
  /**
   * Language
   * @default "en"
   */
  language?: "en" | "es" | "fr" | "de";
  openingHours?: OpeningHours | null;
  /**
   * Autoapprove
   * @default true
   */
  autoApprove?: boolean;
  /**
   * Galleryenabled
   * @default true
   */
  galleryEnabled?: boolean;
  /**
   * Virtualenabled
   * @default false
   */
  virtualEnabled?: boolean;
  /**
   * Operatorids
   * @maxItems 100
   * @default []
   */
  operatorIds?: string[];
  /** Gallerytoken */
  galleryToken: string;
  /** Virtualslug */
  virtualSlug: string;
}
/** EventUpdate */
export interface EventUpdate {
  /**
   * Name
   * @minLength 1
   * @maxLength 80
   */
  name: string;
  /**
   * Printedtitle
   * @default null
   */
  printedTitle?: string | null;
  /**
   * Date
   * @default null
   */
  date?: string | null;
  /**
   * Lastdate
   * @default null
   */
  lastDate?: string | null;
  /**
   * Venue
   * @default null
   */
  venue?: string | null;
  /**
   * Notes
   * @default null
   */
  notes?: string | null;
  /**
   * Clientemail
   * @default null
   */
  clientEmail?: string | null;
  /**
   * Status
   * @default "draft"
   */
  status?: "draft" | "scheduled" | "live" | "ended" | "archived";
  /**
   * Modes
   * @maxItems 12
   * @minItems 1
   * @default ["photo"]
   */
  modes?: (
    | "photo"
    | "gif"
    | "boomerang"
    | "slowmo"
    | "video"
    | "v360"
    | "group"
    | "multi"
    | "ar"
    | "mask"
    | "glam"
    | "greenscreen"
  )[];
  /**
   * Defaultmode
   * @default "photo"
   */
  defaultMode?:
    | "photo"
    | "gif"
    | "boomerang"
    | "slowmo"
    | "video"
    | "v360"
    | "group"
    | "multi"
    | "ar"
    | "mask"
    | "glam"
    | "greenscreen";
  /**
   * Countdowns
   * @min 3
   * @max 10
   * @default 3
   */
  countdownS?: number;
  /** An event's settings for the still capture modes. */
  stillSettings?: StillSettings;
  /** An event's settings for the video capture modes. `spin` fields are for 360. */
  videoSettings?: VideoSettings;
  /**
   * Designid
   * @default null
   */
  designId?: string | null;
  /**
   * Singlephotodesignid
   * @default null
   */
  singlePhotoDesignId?: string | null;
  /**
   * Accentcolor
   * @default null
   */
  accentColor?: string | null;
  /**
   * Logoassetid
   * @default null
   */
  logoAssetId?: string | null;
  /** @default null */
  printComposition?: Composition | null;
  /** @default null */
  singlePhotoComposition?: Composition | null;
  /** @default null */
  videoComposition?: Composition | null;
  /**
   * Printsize
   * @default "2x6"
   */
  printSize?: "2x6" | "4x6" | "none";
  /**
   * Printcopies
   * @min 1
   * @max 4
   * @default 1
   */
  printCopies?: number;
  /** An event's print automation and limits. */
  printSettings?: PrintSettings;
  /**
   * Sharechannels
   * @maxItems 5
   * @default ["qr","email","sms","nearby"]
   */
  shareChannels?: ("email" | "sms" | "qr" | "nearby" | "station")[];
  /**
   * Consenttext
   * Empty selects the standard wording.
   * @maxLength 20000
   * @default ""
   */
  consentText?: string;
  /**
   * Emailsubject
   * @default null
   */
  emailSubject?: string | null;
  /**
   * Emailmessage
   * @default null
   */
  emailMessage?: string | null;
  /**
   * Surveyid
   * @default null
   */
  surveyId?: string | null;
  /**
   * Dropofflock
   * @default false
   */
  dropOffLock?: boolean;
  /**
   * Language
   * @default "en"
   */
  language?: "en" | "es" | "fr" | "de";
  /** @default null */
  openingHours?: OpeningHours | null;
  /**
   * Autoapprove
   * @default true
   */
  autoApprove?: boolean;
  /**
   * Galleryenabled
   * @default true
   */
  galleryEnabled?: boolean;
  /**
   * Virtualenabled
   * @default false
   */
  virtualEnabled?: boolean;
  /**
   * Operatorids
   * @maxItems 100
   * @default []
   */
  operatorIds?: string[];
}
/** InquiryPublic */
export interface InquiryPublic {
  /**
   * Id
   * @format uuid
   */
  id: string;
  /**
   * Accountid
   * @format uuid
   */
  accountId: string;
  /**
   * Createdat
   * @format date-time
   */
  createdAt: string;
  /**
   * Updatedat
   * @format date-time
   */
  updatedAt: string;
  /** Serverupdatedat */
  serverUpdatedAt: string;
  /** Status */
  status: "new" | "proposed" | "dismissed";
  /**
   * Name
   * @minLength 1
   * @maxLength 80
   */
  name: string;
  /**
   * Email
   * @maxLength 254
   * @pattern ^[^\s@<>()\[\],;:"\\.\x00-\x1f]+(\.[^\s@<>()\[\],;:"\\.\x00-\x1f]+)*@[^\s@<>()\[\],;:"\\.\x00-\x1f]+(\.[^\s@<>()\[\],;:"\\.\x00-\x1f]+)*\.[^\s@<>()\[\],;:"\\.\x00-\x1f]{2,}$
   */
  email: string;
  /**
   * Eventdate
   * @default null
   */
  eventDate?: string | null;
  /**
   * Venue
   * @default null
   */
  venue?: string | null;
  /**
   * Message
   * @default null
   */
  message?: string | null;
}
/** InquiryUpdate */
export interface InquiryUpdate {
  /** Status */
  status: "new" | "proposed" | "dismissed";
}
/**
 * Layer
 * Only the app draws layers, so their other properties are stored as given.
 */
export interface Layer {
  /** X */
  x: number;
  /** Y */
  y: number;
  /**
   * W
   * @exclusiveMin 0
   */
  w: number;
  /**
   * H
   * @exclusiveMin 0
   */
  h: number;
  /** Type */
  type: "background" | "artwork" | "photo" | "text" | "image" | "logo";
  [key: string]: any;
}
/** LineItem */
export interface LineItem {
  /**
   * Kind
   * @default "item"
   */
  kind?: "item" | "discount" | "tax";
  /**
   * Name
   * @minLength 1
   * @maxLength 80
   */
  name: string;
  /**
   * Qty
   * @min 1
   * @max 9999
   * @default 1
   */
  qty?: number;
  /**
   * Unitprice
   * Minor units. Computed for a discount or a tax.
   * @min -100000000000
   * @max 100000000000
   * @default 0
   */
  unitPrice?: number;
  /**
   * Rateppm
   * Parts per million: 10% is 100000.
   * @default null
   */
  ratePpm?: number | null;
  /**
   * Fixedamount
   * @default null
   */
  fixedAmount?: number | null;
}
/** OpeningHours */
export interface OpeningHours {
  /**
   * Opensat
   * @pattern ^([01][0-9]|2[0-3]):[0-5][0-9]$
   */
  opensAt: string;
  /**
   * Closesat
   * @pattern ^([01][0-9]|2[0-3]):[0-5][0-9]$
   */
  closesAt: string;
}
/** PortfolioPublic */
export interface PortfolioPublic {
  /**
   * Id
   * @format uuid
   */
  id: string;
  /**
   * Accountid
   * @format uuid
   */
  accountId: string;
  /**
   * Createdat
   * @format date-time
   */
  createdAt: string;
  /**
   * Updatedat
   * @format date-time
   */
  updatedAt: string;
  /** Serverupdatedat */
  serverUpdatedAt: string;
  /**
   * Theme
   * @default "editorial"
   */
  theme?: "editorial" | "midnight" | "confetti";
  /**
   * Headline
   * @minLength 1
   * @maxLength 120
   * @default "Photo booths for weddings, parties and brands"
   */
  headline?: string;
  /**
   * About
   * @maxLength 4000
   * @default ""
   */
  about?: string;
  /**
   * Services
   * The first line of each is its title.
   * @maxItems 12
   * @default []
   */
  services?: string[];
  /**
   * Featuredcaptureids
   * @maxItems 24
   * @default []
   */
  featuredCaptureIds?: string[];
  /**
   * Servicearea
   * @default null
   */
  serviceArea?: string | null;
  /**
   * Contactemail
   * @default null
   */
  contactEmail?: string | null;
  /**
   * Contactphone
   * @default null
   */
  contactPhone?: string | null;
  /**
   * Contactformenabled
   * @default true
   */
  contactFormEnabled?: boolean;
  /** Slug */
  slug: string;
  /** Published */
  published: boolean;
  /** Pageurl */
  pageUrl: string;
  /** Previewurl */
  previewUrl: string;
}
/** PortfolioUpdate */
export interface PortfolioUpdate {
  /**
   * Theme
   * @default "editorial"
   */
  theme?: "editorial" | "midnight" | "confetti";
  /**
   * Headline
   * @minLength 1
   * @maxLength 120
   * @default "Photo booths for weddings, parties and brands"
   */
  headline?: string;
  /**
   * About
   * @maxLength 4000
   * @default ""
   */
  about?: string;
  /**
   * Services
   * The first line of each is its title.
   * @maxItems 12
   * @default []
   */
  services?: string[];
  /**
   * Featuredcaptureids
   * @maxItems 24
   * @default []
   */
  featuredCaptureIds?: string[];
  /**
   * Servicearea
   * @default null
   */
  serviceArea?: string | null;
  /**
   * Contactemail
   * @default null
   */
  contactEmail?: string | null;
  /**
   * Contactphone
   * @default null
   */
  contactPhone?: string | null;
  /**
   * Contactformenabled
   * @default true
   */
  contactFormEnabled?: boolean;
}
/** PrintJobPublic */
export interface PrintJobPublic {
  /**
   * Id
   * @format uuid
   */
  id: string;
  /**
   * Accountid
   * @format uuid
   */
  accountId: string;
  /**
   * Createdat
   * @format date-time
   */
  createdAt: string;
  /**
   * Updatedat
   * @format date-time
   */
  updatedAt: string;
  /** Serverupdatedat */
  serverUpdatedAt: string;
  /**
   * Eventid
   * @format uuid
   */
  eventId: string;
  /**
   * Captureid
   * @format uuid
   */
  captureId: string;
  /**
   * Installationid
   * @format uuid
   */
  installationId: string;
  /** Size */
  size: "2x6" | "4x6";
  /**
   * Copies
   * @min 1
   * @max 4
   */
  copies: number;
  /**
   * Status
   * @default "queued"
   */
  status?:
    | "queued"
    | "printing"
    | "done"
    | "unconfirmed"
    | "failed"
    | "cancelled";
  /**
   * Error
   * @default null
   */
  error?: string | null;
}
/** PrintJobUpdate */
export interface PrintJobUpdate {
  /**
   * Eventid
   * @format uuid
   */
  eventId: string;
  /**
   * Captureid
   * @format uuid
   */
  captureId: string;
  /**
   * Installationid
   * @format uuid
   */
  installationId: string;
  /** Size */
  size: "2x6" | "4x6";
  /**
   * Copies
   * @min 1
   * @max 4
   */
  copies: number;
  /**
   * Status
   * @default "queued"
   */
  status?:
    | "queued"
    | "printing"
    | "done"
    | "unconfirmed"
    | "failed"
    | "cancelled";
  /**
   * Error
   * @default null
   */
  error?: string | null;
}
/**
 * PrintSettings
 * An event's print automation and limits.
 */
export interface PrintSettings {
  /**
   * Autoprint
   * @default false
   */
  autoPrint?: boolean;
  /**
   * Maxprintspercapture
   * @min 1
   * @max 10
   * @default 2
   */
  maxPrintsPerCapture?: number;
  /** Maxsheetsperevent */
  maxSheetsPerEvent?: number | null;
}
/** ProposalPublic */
export interface ProposalPublic {
  /**
   * Id
   * @format uuid
   */
  id: string;
  /**
   * Accountid
   * @format uuid
   */
  accountId: string;
  /**
   * Createdat
   * @format date-time
   */
  createdAt: string;
  /**
   * Updatedat
   * @format date-time
   */
  updatedAt: string;
  /** Serverupdatedat */
  serverUpdatedAt: string;
  /**
   * Clientname
   * @minLength 1
   * @maxLength 80
   */
  clientName: string;
  /**
   * Clientemail
   * @default null
   */
  clientEmail?: string | null;
  /**
   * Eventname
   * @default null
   */
  eventName?: string | null;
  /**
   * Eventdate
   * @default null
   */
  eventDate?: string | null;
  /**
   * Venue
   * @default null
   */
  venue?: string | null;
  /**
   * Message
   * @default null
   */
  message?: string | null;
  /**
   * Terms
   * @default null
   */
  terms?: string | null;
  /**
   * Currency
   * Fixed at creation. The default is the account's currency.
   * @default null
   */
  currency?: string | null;
  /**
   * Items
   * @maxItems 100
   * @default []
   */
  items?: LineItem[];
  /**
   * Depositpct
   * @min 0
   * @max 100
   * @default 25
   */
  depositPct?: number;
  /** Totalcents */
  totalCents: number;
  /** Depositcents */
  depositCents: number;
  /** Status */
  status:
    | "draft"
    | "sent"
    | "viewed"
    | "accepted"
    | "paid"
    | "declined"
    | "expired";
  /** Publictoken */
  publicToken: string;
  /** Pageurl */
  pageUrl: string;
  /** Previewurl */
  previewUrl: string;
  /** Sentat */
  sentAt: string | null;
  /** Emailedat */
  emailedAt: string | null;
  /**
   * Emailerror
   * Why the latest email failed: recipient_refused or mail_server_unavailable.
   */
  emailError: string | null;
  /** Expiresat */
  expiresAt: string | null;
  /** Viewedat */
  viewedAt: string | null;
  /** Acceptedat */
  acceptedAt: string | null;
  /** Acceptedname */
  acceptedName: string | null;
  /** Acceptedterms */
  acceptedTerms: string | null;
  /** Declinedat */
  declinedAt: string | null;
  /** Declinereason */
  declineReason: string | null;
  /** Paidat */
  paidAt: string | null;
  /** Paymentref */
  paymentRef: string | null;
  /** Cardpaidcents */
  cardPaidCents: number;
  /** Bookedat */
  bookedAt: string | null;
  /** Bookedeventid */
  bookedEventId: string | null;
}
/** ProposalUpdate */
export interface ProposalUpdate {
  /**
   * Clientname
   * @minLength 1
   * @maxLength 80
   */
  clientName: string;
  /**
   * Clientemail
   * @default null
   */
  clientEmail?: string | null;
  /**
   * Eventname
   * @default null
   */
  eventName?: string | null;
  /**
   * Eventdate
   * @default null
   */
  eventDate?: string | null;
  /**
   * Venue
   * @default null
   */
  venue?: string | null;
  /**
   * Message
   * @default null
   */
  message?: string | null;
  /**
   * Terms
   * @default null
   */
  terms?: string | null;
  /**
   * Currency
   * Fixed at creation. The default is the account's currency.
   * @default null
   */
  currency?: string | null;
  /**
   * Items
   * @maxItems 100
   * @default []
   */
  items?: LineItem[];
  /**
   * Depositpct
   * @min 0
   * @max 100
   * @default 25
   */
  depositPct?: number;
}
/** RecapPublic */
export interface RecapPublic {
  /**
   * Id
   * @format uuid
   */
  id: string;
  /**
   * Accountid
   * @format uuid
   */
  accountId: string;
  /**
   * Createdat
   * @format date-time
   */
  createdAt: string;
  /**
   * Updatedat
   * @format date-time
   */
  updatedAt: string;
  /** Serverupdatedat */
  serverUpdatedAt: string;
  /**
   * Recipient
   * @maxLength 254
   * @pattern ^[^\s@<>()\[\],;:"\\.\x00-\x1f]+(\.[^\s@<>()\[\],;:"\\.\x00-\x1f]+)*@[^\s@<>()\[\],;:"\\.\x00-\x1f]+(\.[^\s@<>()\[\],;:"\\.\x00-\x1f]+)*\.[^\s@<>()\[\],;:"\\.\x00-\x1f]{2,}$
   */
  recipient: string;
  /**
   * Eventid
   * @format uuid
   */
  eventId: string;
  /** Pageurl */
  pageUrl: string;
  /**
   * Sentat
   * @format date-time
   */
  sentAt: string;
}
/** RecordedPaymentCreate */
export interface RecordedPaymentCreate {
  /**
   * Proposalid
   * @format uuid
   */
  proposalId: string;
  /**
   * Amountcents
   * @exclusiveMin 0
   * @max 100000000000
   */
  amountCents: number;
  /** Method */
  method: "cash" | "transfer" | "check" | "other";
  /**
   * Receivedon
   * @format date
   */
  receivedOn: string;
  /**
   * Note
   * @default null
   */
  note?: string | null;
}
/** RecordedPaymentPublic */
export interface RecordedPaymentPublic {
  /**
   * Id
   * @format uuid
   */
  id: string;
  /**
   * Accountid
   * @format uuid
   */
  accountId: string;
  /**
   * Createdat
   * @format date-time
   */
  createdAt: string;
  /**
   * Updatedat
   * @format date-time
   */
  updatedAt: string;
  /** Serverupdatedat */
  serverUpdatedAt: string;
  /**
   * Proposalid
   * @format uuid
   */
  proposalId: string;
  /**
   * Amountcents
   * @exclusiveMin 0
   * @max 100000000000
   */
  amountCents: number;
  /** Method */
  method: "cash" | "transfer" | "check" | "other";
  /**
   * Receivedon
   * @format date
   */
  receivedOn: string;
  /**
   * Note
   * @default null
   */
  note?: string | null;
}
/**
 * RenderSettings
 * The settings that the guest's review used, so that a later edit does not change the clip.
 */
export interface RenderSettings {
  /** Templateid */
  templateId?: string | null;
  /** Soundtrackid */
  soundtrackId?: string | null;
  /**
   * Isstabilized
   * @default false
   */
  isStabilized?: boolean;
  composition?: Composition | null;
}
/** SharePublic */
export interface SharePublic {
  /**
   * Id
   * @format uuid
   */
  id: string;
  /**
   * Accountid
   * @format uuid
   */
  accountId: string;
  /**
   * Createdat
   * @format date-time
   */
  createdAt: string;
  /**
   * Updatedat
   * @format date-time
   */
  updatedAt: string;
  /** Serverupdatedat */
  serverUpdatedAt: string;
  /**
   * Eventid
   * @format uuid
   */
  eventId: string;
  /**
   * Captureid
   * @format uuid
   */
  captureId: string;
  /** Channel */
  channel: "email" | "sms" | "qr" | "nearby" | "station";
  /**
   * Source
   * @default "booth"
   */
  source?: "booth" | "virtual" | "station";
  /**
   * Recipient
   * @default null
   */
  recipient?: string | null;
  /**
   * Hasconsent
   * @default false
   */
  hasConsent?: boolean;
  /**
   * Status
   * @default "queued"
   */
  status?: "queued" | "sent" | "failed";
  /** Error */
  error: string | null;
}
/** ShareUpdate */
export interface ShareUpdate {
  /**
   * Eventid
   * @format uuid
   */
  eventId: string;
  /**
   * Captureid
   * @format uuid
   */
  captureId: string;
  /** Channel */
  channel: "email" | "sms" | "qr" | "nearby" | "station";
  /**
   * Source
   * @default "booth"
   */
  source?: "booth" | "virtual" | "station";
  /**
   * Recipient
   * @default null
   */
  recipient?: string | null;
  /**
   * Hasconsent
   * @default false
   */
  hasConsent?: boolean;
  /**
   * Status
   * @default "queued"
   */
  status?: "queued" | "sent" | "failed";
}
/** SlideshowLinkPublic */
export interface SlideshowLinkPublic {
  /**
   * Id
   * @format uuid
   */
  id: string;
  /**
   * Accountid
   * @format uuid
   */
  accountId: string;
  /**
   * Createdat
   * @format date-time
   */
  createdAt: string;
  /**
   * Updatedat
   * @format date-time
   */
  updatedAt: string;
  /** Serverupdatedat */
  serverUpdatedAt: string;
  /**
   * Eventid
   * @format uuid
   */
  eventId: string;
  /** Pageurl */
  pageUrl: string;
}
/** SoundtrackPublic */
export interface SoundtrackPublic {
  /**
   * Id
   * @format uuid
   */
  id: string;
  /**
   * Accountid
   * @format uuid
   */
  accountId: string;
  /**
   * Createdat
   * @format date-time
   */
  createdAt: string;
  /**
   * Updatedat
   * @format date-time
   */
  updatedAt: string;
  /** Serverupdatedat */
  serverUpdatedAt: string;
  /**
   * Title
   * @minLength 1
   * @maxLength 80
   */
  title: string;
  /**
   * Assetid
   * @format uuid
   */
  assetId: string;
  /** Url */
  url: string | null;
  /** Durations */
  durationS: number | null;
  /** Beatsperminute */
  beatsPerMinute: number | null;
  /** Firstbeats */
  firstBeatS: number;
}
/** SoundtrackUpdate */
export interface SoundtrackUpdate {
  /**
   * Title
   * @minLength 1
   * @maxLength 80
   */
  title: string;
  /**
   * Assetid
   * @format uuid
   */
  assetId: string;
}
/**
 * SpeedRampFields
 * `start` and `end` are fractions of the recording; if they are equal, the frame freezes.
 */
export interface SpeedRampFields {
  /**
   * Start
   * @min 0
   * @max 1
   */
  start: number;
  /**
   * End
   * @min 0
   * @max 1
   */
  end: number;
  /**
   * Speed
   * @min 0.25
   * @max 4
   * @default 1
   */
  speed?: number;
  /**
   * Holds
   * @min 0.1
   * @max 3
   * @default 0.5
   */
  holdS?: number;
  /**
   * Hasflash
   * @default false
   */
  hasFlash?: boolean;
  /**
   * Startzoom
   * @min 1
   * @max 2
   * @default 1
   */
  startZoom?: number;
  /**
   * Endzoom
   * @min 1
   * @max 2
   * @default 1
   */
  endZoom?: number;
}
/**
 * StillSettings
 * An event's settings for the still capture modes.
 */
export interface StillSettings {
  /**
   * Gifframems
   * @min 250
   * @max 1000
   * @default 500
   */
  gifFrameMs?: number;
  /**
   * Multiallowsretake
   * @default true
   */
  multiAllowsRetake?: boolean;
  /**
   * Groupextracountdowns
   * @min 2
   * @max 10
   * @default 5
   */
  groupExtraCountdownS?: number;
  /**
   * Glamstrength
   * @min 0
   * @max 100
   * @default 60
   */
  glamStrength?: number;
  /** Keycolor */
  keyColor?: string | null;
  /**
   * Keystrength
   * @min 0
   * @max 100
   * @default 50
   */
  keyStrength?: number;
  /**
   * Backgroundassetids
   * @maxItems 12
   */
  backgroundAssetIds?: string[];
  /**
   * Hiddeneffectids
   * @maxItems 100
   */
  hiddenEffectIds?: string[];
}
/** SupportRequestCreate */
export interface SupportRequestCreate {
  /**
   * Subject
   * @minLength 1
   * @maxLength 80
   */
  subject: string;
  /**
   * Message
   * @minLength 1
   * @maxLength 20000
   */
  message: string;
}
/** SupportRequestPublic */
export interface SupportRequestPublic {
  /**
   * Id
   * @format uuid
   */
  id: string;
  /**
   * Accountid
   * @format uuid
   */
  accountId: string;
  /**
   * Createdat
   * @format date-time
   */
  createdAt: string;
  /**
   * Updatedat
   * @format date-time
   */
  updatedAt: string;
  /** Serverupdatedat */
  serverUpdatedAt: string;
  /**
   * Subject
   * @minLength 1
   * @maxLength 80
   */
  subject: string;
  /**
   * Message
   * @minLength 1
   * @maxLength 20000
   */
  message: string;
}
/**
 * SurveyAnswer
 * It carries the question as it was asked, so it stays readable after an edit.
 */
export interface SurveyAnswer {
  /**
   * Questionid
   * @format uuid
   */
  questionId: string;
  /**
   * Questiontext
   * @maxLength 200
   */
  questionText: string;
  /** Type */
  type: "rating" | "choice" | "text";
  /** Value */
  value: number | string;
}
/** SurveyPublic */
export interface SurveyPublic {
  /**
   * Id
   * @format uuid
   */
  id: string;
  /**
   * Accountid
   * @format uuid
   */
  accountId: string;
  /**
   * Createdat
   * @format date-time
   */
  createdAt: string;
  /**
   * Updatedat
   * @format date-time
   */
  updatedAt: string;
  /** Serverupdatedat */
  serverUpdatedAt: string;
  /**
   * Questions
   * @maxItems 10
   */
  questions: SurveyQuestion[];
}
/** SurveyQuestion */
export interface SurveyQuestion {
  /**
   * Id
   * @format uuid
   */
  id: string;
  /**
   * Text
   * @minLength 1
   * @maxLength 200
   */
  text: string;
  /** Type */
  type: "rating" | "choice" | "text";
  /**
   * Options
   * @maxItems 8
   * @default []
   */
  options?: string[];
}
/** SurveyResponseCreate */
export interface SurveyResponseCreate {
  /**
   * Eventid
   * @format uuid
   */
  eventId: string;
  /**
   * Surveyid
   * @format uuid
   */
  surveyId: string;
  /**
   * Source
   * @default "booth"
   */
  source?: "booth" | "virtual" | "station";
  /**
   * Answers
   * @maxItems 10
   * @minItems 1
   */
  answers: SurveyAnswer[];
}
/** SurveyResponsePublic */
export interface SurveyResponsePublic {
  /**
   * Id
   * @format uuid
   */
  id: string;
  /**
   * Accountid
   * @format uuid
   */
  accountId: string;
  /**
   * Createdat
   * @format date-time
   */
  createdAt: string;
  /**
   * Updatedat
   * @format date-time
   */
  updatedAt: string;
  /** Serverupdatedat */
  serverUpdatedAt: string;
  /**
   * Eventid
   * @format uuid
   */
  eventId: string;
  /**
   * Surveyid
   * @format uuid
   */
  surveyId: string;
  /**
   * Source
   * @default "booth"
   */
  source?: "booth" | "virtual" | "station";
  /**
   * Answers
   * @maxItems 10
   * @minItems 1
   */
  answers: SurveyAnswer[];
}
/** SurveyUpdate */
export interface SurveyUpdate {
  /**
   * Questions
   * @maxItems 10
   */
  questions: SurveyQuestion[];
}
/** UserPublic */
export interface UserPublic {
  /**
   * Id
   * @format uuid
   */
  id: string;
  /**
   * Accountid
   * @format uuid
   */
  accountId: string;
  /**
   * Createdat
   * @format date-time
   */
  createdAt: string;
  /**
   * Updatedat
   * @format date-time
   */
  updatedAt: string;
  /** Serverupdatedat */
  serverUpdatedAt: string;
  /** Role */
  role: "owner" | "operator";
  /** Name */
  name: string;
  /** Email */
  email: string | null;
  /** Invitedemail */
  invitedEmail: string | null;
  /** Invitationexpiresat */
  invitationExpiresAt: string | null;
}
/**
 * VideoSettings
 * An event's settings for the video capture modes. `spin` fields are for 360.
 */
export interface VideoSettings {
  /**
   * Videodurations
   * @min 5
   * @max 60
   * @default 10
   */
  videoDurationS?: number;
  /**
   * Slowmodurations
   * @min 3
   * @max 10
   * @default 4
   */
  slowmoDurationS?: number;
  /**
   * Slowmosoundtrackid
   * @default "builtin:golden-hour"
   */
  slowmoSoundtrackId?: string | null;
  /** Boomerangsoundtrackid */
  boomerangSoundtrackId?: string | null;
  /**
   * Stabilizedmodes
   * @maxItems 3
   * @default []
   */
  stabilizedModes?: ("boomerang" | "slowmo" | "video")[];
  /**
   * Spindurations
   * @min 5
   * @max 20
   * @default 10
   */
  spinDurationS?: number;
  /**
   * Spintrigger
   * @default "delay"
   */
  spinTrigger?: "delay" | "tap" | "motion";
  /**
   * Spindelays
   * @min 3
   * @max 30
   * @default 5
   */
  spinDelayS?: number;
  /**
   * Spintemplateid
   * @default "builtin:classic-spin"
   */
  spinTemplateId?: string;
  /**
   * Isspincaptureonly
   * @default false
   */
  isSpinCaptureOnly?: boolean;
}
/** VideoTemplatePublic */
export interface VideoTemplatePublic {
  /**
   * Id
   * @format uuid
   */
  id: string;
  /**
   * Accountid
   * @format uuid
   */
  accountId: string;
  /**
   * Createdat
   * @format date-time
   */
  createdAt: string;
  /**
   * Updatedat
   * @format date-time
   */
  updatedAt: string;
  /** Serverupdatedat */
  serverUpdatedAt: string;
  /**
   * Name
   * @minLength 1
   * @maxLength 80
   */
  name: string;
  /** Soundtrackid */
  soundtrackId: string;
  /**
   * Speedramps
   * @maxItems 16
   * @minItems 1
   */
  speedRamps: SpeedRampFields[];
  /**
   * Overlaydesignid
   * @default null
   */
  overlayDesignId?: string | null;
}
/** VideoTemplateUpdate */
export interface VideoTemplateUpdate {
  /**
   * Name
   * @minLength 1
   * @maxLength 80
   */
  name: string;
  /** Soundtrackid */
  soundtrackId: string;
  /**
   * Speedramps
   * @maxItems 16
   * @minItems 1
   */
  speedRamps: SpeedRampFields[];
  /**
   * Overlaydesignid
   * @default null
   */
  overlayDesignId?: string | null;
}
/** AccountAnalytics */
export interface AccountAnalytics {
  /** Months */
  months: MonthTotals[];
}
/** AccountDeletion */
export interface AccountDeletion {
  /**
   * Password
   * @maxLength 200
   */
  password: string;
}
/** AccountStatus */
export interface AccountStatus {
  /** Isdeleted */
  isDeleted: boolean;
}
/** BoothReport */
export interface BoothReport {
  /**
   * Eventid
   * @format uuid
   */
  eventId: string;
  /** Activity */
  activity:
    | "open"
    | "paused"
    | "outside_hours"
    | "finished"
    | "storage_full"
    | "camera_unavailable";
  /** Batterypercent */
  batteryPercent: number | null;
  /** Ischarging */
  isCharging: boolean;
  /**
   * Freebytes
   * @min 0
   * @max 9007199254740992
   */
  freeBytes: number;
  /** Printerstate */
  printerState:
    | "ready"
    | "paper_out"
    | "paper_jam"
    | "ink_out"
    | "cover_open"
    | "printer_unavailable"
    | null;
  /** Sheetsleft */
  sheetsLeft: number | null;
  /**
   * Unsentcount
   * @min 0
   * @max 1000000000
   */
  unsentCount: number;
}
/** Change */
export interface Change {
  /** Entity */
  entity: string;
  /**
   * Entityid
   * @format uuid
   */
  entityId: string;
  /** Op */
  op: "upsert" | "delete";
  /**
   * Payload
   * The entity's Public schema; for a delete, only serverUpdatedAt.
   */
  payload: Record<string, any>;
}
/** DeviceCreate */
export interface DeviceCreate {
  /**
   * Installationid
   * @format uuid
   */
  installationId?: string;
  /**
   * Label
   * @minLength 1
   * @maxLength 80
   * @default "Unnamed device"
   */
  label?: string;
  /**
   * Kind
   * @default "phone"
   */
  kind?: "phone" | "tablet";
}
/** ErrorDetail */
export interface ErrorDetail {
  /** Code */
  code: string;
  /** Message */
  message: string;
}
/** ErrorResponse */
export interface ErrorResponse {
  error: ErrorDetail;
}
/** EventAnalytics */
export interface EventAnalytics {
  /** Sessioncount */
  sessionCount: number;
  /** Capturecount */
  captureCount: number;
  /** Printcount */
  printCount: number;
  /** Sharecount */
  shareCount: number;
  /** Contactcount */
  contactCount: number;
  /** Sharedcapturecount */
  sharedCaptureCount: number;
  /** Capturesbymode */
  capturesByMode: Record<string, number>;
  /** Capturesbyhour */
  capturesByHour: Record<string, number>;
  /** Sharesbychannel */
  sharesByChannel: Record<string, number>;
  /** Surveyresults */
  surveyResults: QuestionResult[];
}
/** Health */
export interface Health {
  /**
   * Servertime
   * @format date-time
   */
  serverTime: string;
}
/** LoginRequest */
export interface LoginRequest {
  /**
   * Email
   * @maxLength 254
   * @pattern ^[^\s@<>()\[\],;:"\\.\x00-\x1f]+(\.[^\s@<>()\[\],;:"\\.\x00-\x1f]+)*@[^\s@<>()\[\],;:"\\.\x00-\x1f]+(\.[^\s@<>()\[\],;:"\\.\x00-\x1f]+)*\.[^\s@<>()\[\],;:"\\.\x00-\x1f]{2,}$
   */
  email: string;
  /**
   * Password
   * @maxLength 200
   */
  password: string;
  device?: DeviceCreate;
}
/** MonthTotals */
export interface MonthTotals {
  /** Month */
  month: string;
  /** Eventcount */
  eventCount: number;
  /** Sessioncount */
  sessionCount: number;
  /** Capturecount */
  captureCount: number;
  /** Printcount */
  printCount: number;
  /** Sharecount */
  shareCount: number;
  /** Contactcount */
  contactCount: number;
  /** Bookedcentsbycurrency */
  bookedCentsByCurrency: Record<string, number>;
}
/** OperationResult */
export interface OperationResult {
  /** Id */
  id: string;
  /** Status */
  status: "applied" | "rejected" | "retry";
  error?: ErrorDetail | null;
  change?: Change | null;
}
/** OperatorInvitation */
export interface OperatorInvitation {
  /**
   * Name
   * @minLength 1
   * @maxLength 80
   */
  name: string;
  /**
   * Email
   * @maxLength 254
   * @pattern ^[^\s@<>()\[\],;:"\\.\x00-\x1f]+(\.[^\s@<>()\[\],;:"\\.\x00-\x1f]+)*@[^\s@<>()\[\],;:"\\.\x00-\x1f]+(\.[^\s@<>()\[\],;:"\\.\x00-\x1f]+)*\.[^\s@<>()\[\],;:"\\.\x00-\x1f]{2,}$
   */
  email: string;
}
/** PasswordChange */
export interface PasswordChange {
  /**
   * Currentpassword
   * @maxLength 200
   */
  currentPassword: string;
  /**
   * Newpassword
   * @minLength 8
   * @maxLength 200
   */
  newPassword: string;
  /**
   * Shouldsignoutotherdevices
   * @default true
   */
  shouldSignOutOtherDevices?: boolean;
}
/** PasswordResetRequest */
export interface PasswordResetRequest {
  /**
   * Email
   * @maxLength 254
   * @pattern ^[^\s@<>()\[\],;:"\\.\x00-\x1f]+(\.[^\s@<>()\[\],;:"\\.\x00-\x1f]+)*@[^\s@<>()\[\],;:"\\.\x00-\x1f]+(\.[^\s@<>()\[\],;:"\\.\x00-\x1f]+)*\.[^\s@<>()\[\],;:"\\.\x00-\x1f]{2,}$
   */
  email: string;
}
/** PortfolioLink */
export interface PortfolioLink {
  /** Published */
  published: boolean;
  /** Pageurl */
  pageUrl: string;
}
/** PortfolioPublicationUpdate */
export interface PortfolioPublicationUpdate {
  /** Published */
  published: boolean;
}
/** PortfolioSlugUpdate */
export interface PortfolioSlugUpdate {
  /**
   * Slug
   * @minLength 3
   * @maxLength 40
   * @pattern ^[a-z0-9]+(-[a-z0-9]+)*$
   */
  slug: string;
}
/** Profile */
export interface Profile {
  user: UserPublic;
  account: AccountPublic;
  /**
   * Deviceid
   * @format uuid
   */
  deviceId: string;
  /** Publicbaseurl */
  publicBaseUrl: string;
  /** Communityurl */
  communityUrl: string | null;
}
/** ProposalLink */
export interface ProposalLink {
  /** Status */
  status:
    | "draft"
    | "sent"
    | "viewed"
    | "accepted"
    | "paid"
    | "declined"
    | "expired";
  /** Pageurl */
  pageUrl: string;
}
/** ProposalSendRequest */
export interface ProposalSendRequest {
  /** Channel */
  channel: "email" | "link";
}
/** PullResponse */
export interface PullResponse {
  /**
   * Checkpoint
   * The device sends it with its next request. If it is lower than the request's, a restore has lost the changes after it, and the request had no effect.
   */
  checkpoint: string;
  /** Changes */
  changes: Change[];
  /** Cursor */
  cursor: string;
  /** Hasmore */
  hasMore: boolean;
  /**
   * Assignedeventids
   * Set when assignments changed: the device drops the rows of other events.
   */
  assignedEventIds?: string[] | null;
}
/** PushRequest */
export interface PushRequest {
  /**
   * Deviceid
   * @format uuid
   */
  deviceId: string;
  /**
   * Checkpoint
   * @default "0"
   * @pattern ^[0-9]{1,18}$
   */
  checkpoint?: string;
  /**
   * Ops
   * @maxItems 500
   */
  ops: (SyncOp | Record<string, any>)[];
}
/** PushResponse */
export interface PushResponse {
  /**
   * Checkpoint
   * The device sends it with its next request. If it is lower than the request's, a restore has lost the changes after it, and the request had no effect.
   */
  checkpoint: string;
  /** Results */
  results: OperationResult[];
}
/** QuestionResult */
export interface QuestionResult {
  /** Questiontext */
  questionText: string;
  /** Type */
  type: "rating" | "choice" | "text";
  /** Answercount */
  answerCount: number;
  /** Countsbyvalue */
  countsByValue: Record<string, number>;
  /** Latesttexts */
  latestTexts: string[];
}
/** RecapCreate */
export interface RecapCreate {
  /**
   * Recipient
   * @maxLength 254
   * @pattern ^[^\s@<>()\[\],;:"\\.\x00-\x1f]+(\.[^\s@<>()\[\],;:"\\.\x00-\x1f]+)*@[^\s@<>()\[\],;:"\\.\x00-\x1f]+(\.[^\s@<>()\[\],;:"\\.\x00-\x1f]+)*\.[^\s@<>()\[\],;:"\\.\x00-\x1f]{2,}$
   */
  recipient: string;
}
/** RefreshRequest */
export interface RefreshRequest {
  /**
   * Refreshtoken
   * @maxLength 200
   */
  refreshToken: string;
}
/** RegisterRequest */
export interface RegisterRequest {
  /**
   * Email
   * @maxLength 254
   * @pattern ^[^\s@<>()\[\],;:"\\.\x00-\x1f]+(\.[^\s@<>()\[\],;:"\\.\x00-\x1f]+)*@[^\s@<>()\[\],;:"\\.\x00-\x1f]+(\.[^\s@<>()\[\],;:"\\.\x00-\x1f]+)*\.[^\s@<>()\[\],;:"\\.\x00-\x1f]{2,}$
   */
  email: string;
  /**
   * Password
   * @minLength 8
   * @maxLength 200
   */
  password: string;
  device?: DeviceCreate;
  /**
   * Name
   * @minLength 1
   * @maxLength 80
   */
  name: string;
}
/**
 * RenderRequest
 * An omitted field keeps the capture's current value.
 */
export interface RenderRequest {
  /** Templateid */
  templateId?: string | null;
  composition?: Composition | null;
}
/** ShareDelivery */
export interface ShareDelivery {
  /** Status */
  status: "queued" | "sent" | "failed";
}
/** SyncOp */
export interface SyncOp {
  /**
   * Id
   * @format uuid
   */
  id: string;
  /**
   * Entity
   * @maxLength 40
   */
  entity: string;
  /**
   * Entityid
   * @format uuid
   */
  entityId: string;
  /** Op */
  op: "upsert" | "delete";
  /** Payload */
  payload?: Record<string, any>;
  /**
   * Createdat
   * @format date-time
   */
  createdAt: string;
  /** Baseupdatedat */
  baseUpdatedAt?: string | null;
  /**
   * Loststamp
   * After a restore: the serverUpdatedAt of the pulled change that this repeats.
   */
  lostStamp?: string | null;
}
/** TokenPair */
export interface TokenPair {
  /** Accesstoken */
  accessToken: string;
  /** Refreshtoken */
  refreshToken: string;
}
/** UploadResult */
export interface UploadResult {
  /** Remoteurl */
  remoteUrl: string;
  /** Thumbnailurl */
  thumbnailUrl: string | null;
  /** Md5 */
  md5: string;
}
import type {
  AxiosInstance,
  AxiosRequestConfig,
  AxiosResponse,
  ResponseType,
} from "axios";
export type QueryParamsType = Record<string | number, any>;
export interface FullRequestParams
  extends Omit<AxiosRequestConfig, "data" | "params" | "url" | "responseType"> {
  /** set parameter to `true` for call `securityWorker` for this request */
  secure?: boolean;
  /** request path */
  path: string;
  /** content type of request body */
  type?: ContentType;
  /** query params */
  query?: QueryParamsType;
  /** format of response (i.e. response.json() -> format: "json") */
  format?: ResponseType;
  /** request body */
  body?: unknown;
}
export type RequestParams = Omit<
  FullRequestParams,
  "body" | "method" | "query" | "path"
>;
export interface ApiConfig<SecurityDataType = unknown>
  extends Omit<AxiosRequestConfig, "data" | "cancelToken"> {
  securityWorker?: (
    securityData: SecurityDataType | null,
  ) => Promise<AxiosRequestConfig | void> | AxiosRequestConfig | void;
  secure?: boolean;
  format?: ResponseType;
}
export declare enum ContentType {
  Json = "application/json",
  JsonApi = "application/vnd.api+json",
  FormData = "multipart/form-data",
  UrlEncoded = "application/x-www-form-urlencoded",
  Text = "text/plain",
}
export declare class HttpClient<SecurityDataType = unknown> {
  instance: AxiosInstance;
  private securityData;
  private securityWorker?;
  private secure?;
  private format?;
  constructor({
    securityWorker,
    secure,
    format,
    ...axiosConfig
  }?: ApiConfig<SecurityDataType>);
  setSecurityData: (data: SecurityDataType | null) => void;
  protected mergeRequestParams(
    params1: AxiosRequestConfig,
    params2?: AxiosRequestConfig,
  ): AxiosRequestConfig;
  protected stringifyFormItem(formItem: unknown): string;
  protected createFormData(input: Record<string, unknown>): FormData;
  request: <T = any, _E = any>({
    secure,
    path,
    type,
    query,
    format,
    body,
    ...params
  }: FullRequestParams) => Promise<T>;
}
/**
 * @title Boothlight
 * @version 1.0.0
 */
export declare class Api<
  SecurityDataType extends unknown,
> extends HttpClient<SecurityDataType> {
  analytics: {
    /**
     * No description
     *
     * @tags analytics
     * @name GetEventAnalytics
     * @summary Get Event Analytics
     * @request GET:/analytics/events/{event_id}
     * @secure
     */
    getEventAnalytics: (
      eventId: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<EventAnalytics>>;
    /**
     * No description
     *
     * @tags analytics
     * @name GetAccountAnalytics
     * @summary Get Account Analytics
     * @request GET:/analytics/account
     * @secure
     */
    getAccountAnalytics: (
      query: {
        /**
         * Year
         * @min 2000
         * @max 3000
         */
        year: number;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<AccountAnalytics>>;
  };
  assets: {
    /**
     * No description
     *
     * @tags assets
     * @name UploadAsset
     * @summary Upload Asset
     * @request POST:/assets/{asset_id}/upload
     * @secure
     */
    uploadAsset: (
      assetId: string,
      data: {
        /** @format binary */
        file: File;
        md5: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<UploadResult>>;
  };
  auth: {
    /**
     * No description
     *
     * @tags auth
     * @name RegisterOwner
     * @summary Register Owner
     * @request POST:/auth/register
     */
    registerOwner: (
      data: RegisterRequest,
      params?: RequestParams,
    ) => Promise<AxiosResponse<TokenPair>>;
    /**
     * No description
     *
     * @tags auth
     * @name SignIn
     * @summary Sign In
     * @request POST:/auth/login
     */
    signIn: (
      data: LoginRequest,
      params?: RequestParams,
    ) => Promise<AxiosResponse<TokenPair>>;
    /**
     * No description
     *
     * @tags auth
     * @name RefreshSession
     * @summary Refresh Session
     * @request POST:/auth/refresh
     */
    refreshSession: (
      data: RefreshRequest,
      params?: RequestParams,
    ) => Promise<AxiosResponse<TokenPair>>;
    /**
     * No description
     *
     * @tags auth
     * @name SignOut
     * @summary Sign Out
     * @request POST:/auth/logout
     */
    signOut: (
      data: RefreshRequest,
      params?: RequestParams,
    ) => Promise<AxiosResponse<void>>;
    /**
     * No description
     *
     * @tags auth
     * @name SignOutDevice
     * @summary Sign Out Device
     * @request DELETE:/auth/devices/{device_id}
     * @secure
     */
    signOutDevice: (
      deviceId: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<void>>;
    /**
     * No description
     *
     * @tags auth
     * @name ChangePassword
     * @summary Change Password
     * @request POST:/auth/password
     * @secure
     */
    changePassword: (
      data: PasswordChange,
      params?: RequestParams,
    ) => Promise<AxiosResponse<void>>;
    /**
     * No description
     *
     * @tags auth
     * @name RequestPasswordReset
     * @summary Request Password Reset
     * @request POST:/auth/password-reset
     */
    requestPasswordReset: (
      data: PasswordResetRequest,
      params?: RequestParams,
    ) => Promise<AxiosResponse<void>>;
    /**
     * No description
     *
     * @tags auth
     * @name GetProfile
     * @summary Get Profile
     * @request GET:/auth/profile
     * @secure
     */
    getProfile: (params?: RequestParams) => Promise<AxiosResponse<Profile>>;
  };
  booths: {
    /**
     * No description
     *
     * @tags booths
     * @name ReportBoothStatus
     * @summary Report Booth Status
     * @request PUT:/booths/{booth_id}
     * @secure
     */
    reportBoothStatus: (
      boothId: string,
      data: BoothReport,
      params?: RequestParams,
    ) => Promise<AxiosResponse<BoothStatusPublic>>;
  };
  captures: {
    /**
     * No description
     *
     * @tags captures
     * @name UploadCapture
     * @summary Upload Capture
     * @request POST:/captures/{capture_id}/upload
     * @secure
     */
    uploadCapture: (
      captureId: string,
      data: {
        /** @format binary */
        file: File;
        md5: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<UploadResult>>;
    /**
     * @description Render a clip again from its recording.
     *
     * @tags captures
     * @name RenderCapture
     * @summary Render Capture
     * @request POST:/captures/{capture_id}/render
     * @secure
     */
    renderCapture: (
      captureId: string,
      data: RenderRequest,
      params?: RequestParams,
    ) => Promise<AxiosResponse<CapturePublic>>;
  };
  account: {
    /**
     * No description
     *
     * @tags account
     * @name DeleteAccount
     * @summary Delete Account
     * @request POST:/account/delete
     * @secure
     */
    deleteAccount: (
      data: AccountDeletion,
      params?: RequestParams,
    ) => Promise<AxiosResponse<void>>;
  };
  events: {
    /**
     * No description
     *
     * @tags events
     * @name RegenerateGalleryToken
     * @summary Regenerate Gallery Token
     * @request POST:/events/{event_id}/gallery-token
     * @secure
     */
    regenerateGalleryToken: (
      eventId: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<EventPublic>>;
    /**
     * No description
     *
     * @tags events
     * @name RegenerateVirtualSlug
     * @summary Regenerate Virtual Slug
     * @request POST:/events/{event_id}/virtual-slug
     * @secure
     */
    regenerateVirtualSlug: (
      eventId: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<EventPublic>>;
    /**
     * No description
     *
     * @tags events
     * @name SendRecap
     * @summary Send Recap
     * @request POST:/events/{event_id}/recap
     * @secure
     */
    sendRecap: (
      eventId: string,
      data: RecapCreate,
      params?: RequestParams,
    ) => Promise<AxiosResponse<RecapPublic>>;
    /**
     * @description A repeated call returns the existing link.
     *
     * @tags events
     * @name CreateSlideshowLink
     * @summary Create Slideshow Link
     * @request POST:/events/{event_id}/slideshow-link
     * @secure
     */
    createSlideshowLink: (
      eventId: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<SlideshowLinkPublic>>;
    /**
     * No description
     *
     * @tags events
     * @name RegenerateSlideshowToken
     * @summary Regenerate Slideshow Token
     * @request POST:/events/{event_id}/slideshow-token
     * @secure
     */
    regenerateSlideshowToken: (
      eventId: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<SlideshowLinkPublic>>;
  };
  operators: {
    /**
     * No description
     *
     * @tags operators
     * @name InviteOperator
     * @summary Invite Operator
     * @request POST:/operators
     * @secure
     */
    inviteOperator: (
      data: OperatorInvitation,
      params?: RequestParams,
    ) => Promise<AxiosResponse<UserPublic>>;
    /**
     * No description
     *
     * @tags operators
     * @name RemoveOperator
     * @summary Remove Operator
     * @request DELETE:/operators/{user_id}
     * @secure
     */
    removeOperator: (
      userId: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<void>>;
  };
  portfolio: {
    /**
     * @description A repeated call returns the existing portfolio.
     *
     * @tags portfolio
     * @name CreatePortfolio
     * @summary Create Portfolio
     * @request POST:/portfolio
     * @secure
     */
    createPortfolio: (
      params?: RequestParams,
    ) => Promise<AxiosResponse<PortfolioLink>>;
    /**
     * No description
     *
     * @tags portfolio
     * @name SetPortfolioSlug
     * @summary Set Portfolio Slug
     * @request PUT:/portfolio/slug
     * @secure
     */
    setPortfolioSlug: (
      data: PortfolioSlugUpdate,
      params?: RequestParams,
    ) => Promise<AxiosResponse<PortfolioLink>>;
    /**
     * No description
     *
     * @tags portfolio
     * @name SetPortfolioPublication
     * @summary Set Portfolio Publication
     * @request PUT:/portfolio/publication
     * @secure
     */
    setPortfolioPublication: (
      data: PortfolioPublicationUpdate,
      params?: RequestParams,
    ) => Promise<AxiosResponse<PortfolioLink>>;
  };
  proposals: {
    /**
     * @description A repeated call has no second effect.
     *
     * @tags proposals
     * @name SendProposal
     * @summary Send Proposal
     * @request POST:/proposals/{proposal_id}/send
     * @secure
     */
    sendProposal: (
      proposalId: string,
      data: ProposalSendRequest,
      params?: RequestParams,
    ) => Promise<AxiosResponse<ProposalLink>>;
    /**
     * No description
     *
     * @tags proposals
     * @name ResendProposal
     * @summary Resend Proposal
     * @request POST:/proposals/{proposal_id}/resend
     * @secure
     */
    resendProposal: (
      proposalId: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<ProposalLink>>;
    /**
     * No description
     *
     * @tags proposals
     * @name RegenerateProposalLink
     * @summary Regenerate Proposal Link
     * @request POST:/proposals/{proposal_id}/regenerate-link
     * @secure
     */
    regenerateProposalLink: (
      proposalId: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<ProposalLink>>;
  };
  shares: {
    /**
     * No description
     *
     * @tags shares
     * @name SendShare
     * @summary Send Share
     * @request POST:/shares/{share_id}/send
     * @secure
     */
    sendShare: (
      shareId: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<ShareDelivery>>;
  };
  sync: {
    /**
     * @description It needs no token, because a deletion ends every session. An unknown account is not deleted: the server may have been restored from an older backup.
     *
     * @tags sync
     * @name GetAccountStatus
     * @summary Get Account Status
     * @request GET:/sync/accounts/{account_id}
     */
    getAccountStatus: (
      accountId: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<AccountStatus>>;
    /**
     * No description
     *
     * @tags sync
     * @name PushOperations
     * @summary Push Operations
     * @request POST:/sync/push
     * @secure
     */
    pushOperations: (
      data: PushRequest,
      params?: RequestParams,
    ) => Promise<AxiosResponse<PushResponse>>;
    /**
     * No description
     *
     * @tags sync
     * @name PullChanges
     * @summary Pull Changes
     * @request GET:/sync/pull
     * @secure
     */
    pullChanges: (
      query?: {
        /**
         * Since
         * @default "0"
         * @pattern ^[0-9]{1,18}(\.[0-9a-f]{16})?$
         */
        since?: string;
        /**
         * Checkpoint
         * @default "0"
         * @pattern ^[0-9]{1,18}$
         */
        checkpoint?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PullResponse>>;
  };
  health: {
    /**
     * No description
     *
     * @tags sync
     * @name GetHealth
     * @summary Get Health
     * @request GET:/health
     */
    getHealth: (params?: RequestParams) => Promise<AxiosResponse<Health>>;
  };
}
