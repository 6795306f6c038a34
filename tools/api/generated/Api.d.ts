/** AccountDeletion */
export interface AccountDeletion {
  /**
   * Password
   * @maxLength 200
   */
  password: string;
}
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
   * Ops
   * @maxItems 500
   */
  ops: (SyncOp | Record<string, any>)[];
}
/** PushResponse */
export interface PushResponse {
  /** Results */
  results: OperationResult[];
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
  sync: {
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
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PullResponse>>;
  };
}
