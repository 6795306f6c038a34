import axios from "axios";
export var ContentType;
(function (ContentType) {
  ContentType["Json"] = "application/json";
  ContentType["JsonApi"] = "application/vnd.api+json";
  ContentType["FormData"] = "multipart/form-data";
  ContentType["UrlEncoded"] = "application/x-www-form-urlencoded";
  ContentType["Text"] = "text/plain";
})(ContentType || (ContentType = {}));
export class HttpClient {
  instance;
  securityData = null;
  securityWorker;
  secure;
  format;
  constructor({ securityWorker, secure, format, ...axiosConfig } = {}) {
    this.instance = axios.create({
      ...axiosConfig,
      baseURL: axiosConfig.baseURL || "",
    });
    this.secure = secure;
    this.format = format;
    this.securityWorker = securityWorker;
  }
  setSecurityData = (data) => {
    this.securityData = data;
  };
  mergeRequestParams(params1, params2) {
    const method = params1.method || (params2 && params2.method);
    return {
      ...this.instance.defaults,
      ...params1,
      ...(params2 || {}),
      headers: {
        ...((method && this.instance.defaults.headers[method.toLowerCase()]) ||
          {}),
        ...(params1.headers || {}),
        ...((params2 && params2.headers) || {}),
      },
    };
  }
  stringifyFormItem(formItem) {
    if (typeof formItem === "object" && formItem !== null) {
      return JSON.stringify(formItem);
    } else {
      return `${formItem}`;
    }
  }
  createFormData(input) {
    if (input instanceof FormData) {
      return input;
    }
    return Object.keys(input || {}).reduce((formData, key) => {
      const property = input[key];
      const propertyContent = property instanceof Array ? property : [property];
      for (const formItem of propertyContent) {
        const isFileType = formItem instanceof Blob || formItem instanceof File;
        formData.append(
          key,
          isFileType ? formItem : this.stringifyFormItem(formItem),
        );
      }
      return formData;
    }, new FormData());
  }
  request = async ({ secure, path, type, query, format, body, ...params }) => {
    const secureParams =
      ((typeof secure === "boolean" ? secure : this.secure) &&
        this.securityWorker &&
        (await this.securityWorker(this.securityData))) ||
      {};
    const requestParams = this.mergeRequestParams(params, secureParams);
    const responseFormat = format || this.format || undefined;
    if (
      type === ContentType.FormData &&
      body &&
      body !== null &&
      typeof body === "object"
    ) {
      body = this.createFormData(body);
    }
    if (
      type === ContentType.Text &&
      body &&
      body !== null &&
      typeof body !== "string"
    ) {
      body = JSON.stringify(body);
    }
    return this.instance
      .request({
        ...requestParams,
        headers: {
          ...(requestParams.headers || {}),
          ...(type ? { "Content-Type": type } : {}),
        },
        params: query,
        responseType: responseFormat,
        data: body,
        url: path,
      })
      .then((response) => response.data);
  };
}
/**
 * @title Boothlight
 * @version 1.0.0
 */
export class Api extends HttpClient {
  analytics = {
    /**
     * No description
     *
     * @tags analytics
     * @name GetEventAnalytics
     * @summary Get Event Analytics
     * @request GET:/analytics/events/{event_id}
     * @secure
     */
    getEventAnalytics: (eventId, params = {}) =>
      this.request({
        path: `/analytics/events/${eventId}`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags analytics
     * @name GetAccountAnalytics
     * @summary Get Account Analytics
     * @request GET:/analytics/account
     * @secure
     */
    getAccountAnalytics: (query, params = {}) =>
      this.request({
        path: `/analytics/account`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
  };
  assets = {
    /**
     * No description
     *
     * @tags assets
     * @name UploadAsset
     * @summary Upload Asset
     * @request POST:/assets/{asset_id}/upload
     * @secure
     */
    uploadAsset: (assetId, data, params = {}) =>
      this.request({
        path: `/assets/${assetId}/upload`,
        method: "POST",
        body: data,
        secure: true,
        type: ContentType.FormData,
        format: "json",
        ...params,
      }),
  };
  auth = {
    /**
     * No description
     *
     * @tags auth
     * @name RegisterOwner
     * @summary Register Owner
     * @request POST:/auth/register
     */
    registerOwner: (data, params = {}) =>
      this.request({
        path: `/auth/register`,
        method: "POST",
        body: data,
        type: ContentType.Json,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags auth
     * @name SignIn
     * @summary Sign In
     * @request POST:/auth/login
     */
    signIn: (data, params = {}) =>
      this.request({
        path: `/auth/login`,
        method: "POST",
        body: data,
        type: ContentType.Json,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags auth
     * @name RefreshSession
     * @summary Refresh Session
     * @request POST:/auth/refresh
     */
    refreshSession: (data, params = {}) =>
      this.request({
        path: `/auth/refresh`,
        method: "POST",
        body: data,
        type: ContentType.Json,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags auth
     * @name SignOut
     * @summary Sign Out
     * @request POST:/auth/logout
     */
    signOut: (data, params = {}) =>
      this.request({
        path: `/auth/logout`,
        method: "POST",
        body: data,
        type: ContentType.Json,
        ...params,
      }),
    /**
     * No description
     *
     * @tags auth
     * @name SignOutDevice
     * @summary Sign Out Device
     * @request DELETE:/auth/devices/{device_id}
     * @secure
     */
    signOutDevice: (deviceId, params = {}) =>
      this.request({
        path: `/auth/devices/${deviceId}`,
        method: "DELETE",
        secure: true,
        ...params,
      }),
    /**
     * No description
     *
     * @tags auth
     * @name ChangePassword
     * @summary Change Password
     * @request POST:/auth/password
     * @secure
     */
    changePassword: (data, params = {}) =>
      this.request({
        path: `/auth/password`,
        method: "POST",
        body: data,
        secure: true,
        type: ContentType.Json,
        ...params,
      }),
    /**
     * No description
     *
     * @tags auth
     * @name RequestPasswordReset
     * @summary Request Password Reset
     * @request POST:/auth/password-reset
     */
    requestPasswordReset: (data, params = {}) =>
      this.request({
        path: `/auth/password-reset`,
        method: "POST",
        body: data,
        type: ContentType.Json,
        ...params,
      }),
    /**
     * No description
     *
     * @tags auth
     * @name GetProfile
     * @summary Get Profile
     * @request GET:/auth/profile
     * @secure
     */
    getProfile: (params = {}) =>
      this.request({
        path: `/auth/profile`,
        method: "GET",
        secure: true,
        format: "json",
        ...params,
      }),
  };
  booths = {
    /**
     * No description
     *
     * @tags booths
     * @name ReportBoothStatus
     * @summary Report Booth Status
     * @request PUT:/booths/{booth_id}
     * @secure
     */
    reportBoothStatus: (boothId, data, params = {}) =>
      this.request({
        path: `/booths/${boothId}`,
        method: "PUT",
        body: data,
        secure: true,
        type: ContentType.Json,
        format: "json",
        ...params,
      }),
  };
  captures = {
    /**
     * No description
     *
     * @tags captures
     * @name UploadCapture
     * @summary Upload Capture
     * @request POST:/captures/{capture_id}/upload
     * @secure
     */
    uploadCapture: (captureId, data, params = {}) =>
      this.request({
        path: `/captures/${captureId}/upload`,
        method: "POST",
        body: data,
        secure: true,
        type: ContentType.FormData,
        format: "json",
        ...params,
      }),
    /**
     * @description Render a clip again from its recording.
     *
     * @tags captures
     * @name RenderCapture
     * @summary Render Capture
     * @request POST:/captures/{capture_id}/render
     * @secure
     */
    renderCapture: (captureId, data, params = {}) =>
      this.request({
        path: `/captures/${captureId}/render`,
        method: "POST",
        body: data,
        secure: true,
        type: ContentType.Json,
        format: "json",
        ...params,
      }),
  };
  account = {
    /**
     * No description
     *
     * @tags account
     * @name DeleteAccount
     * @summary Delete Account
     * @request POST:/account/delete
     * @secure
     */
    deleteAccount: (data, params = {}) =>
      this.request({
        path: `/account/delete`,
        method: "POST",
        body: data,
        secure: true,
        type: ContentType.Json,
        ...params,
      }),
  };
  events = {
    /**
     * No description
     *
     * @tags events
     * @name RegenerateGalleryToken
     * @summary Regenerate Gallery Token
     * @request POST:/events/{event_id}/gallery-token
     * @secure
     */
    regenerateGalleryToken: (eventId, params = {}) =>
      this.request({
        path: `/events/${eventId}/gallery-token`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags events
     * @name RegenerateVirtualSlug
     * @summary Regenerate Virtual Slug
     * @request POST:/events/{event_id}/virtual-slug
     * @secure
     */
    regenerateVirtualSlug: (eventId, params = {}) =>
      this.request({
        path: `/events/${eventId}/virtual-slug`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags events
     * @name SendRecap
     * @summary Send Recap
     * @request POST:/events/{event_id}/recap
     * @secure
     */
    sendRecap: (eventId, data, params = {}) =>
      this.request({
        path: `/events/${eventId}/recap`,
        method: "POST",
        body: data,
        secure: true,
        type: ContentType.Json,
        format: "json",
        ...params,
      }),
    /**
     * @description A repeated call returns the existing link.
     *
     * @tags events
     * @name CreateSlideshowLink
     * @summary Create Slideshow Link
     * @request POST:/events/{event_id}/slideshow-link
     * @secure
     */
    createSlideshowLink: (eventId, params = {}) =>
      this.request({
        path: `/events/${eventId}/slideshow-link`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags events
     * @name RegenerateSlideshowToken
     * @summary Regenerate Slideshow Token
     * @request POST:/events/{event_id}/slideshow-token
     * @secure
     */
    regenerateSlideshowToken: (eventId, params = {}) =>
      this.request({
        path: `/events/${eventId}/slideshow-token`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
  };
  operators = {
    /**
     * No description
     *
     * @tags operators
     * @name InviteOperator
     * @summary Invite Operator
     * @request POST:/operators
     * @secure
     */
    inviteOperator: (data, params = {}) =>
      this.request({
        path: `/operators`,
        method: "POST",
        body: data,
        secure: true,
        type: ContentType.Json,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags operators
     * @name RemoveOperator
     * @summary Remove Operator
     * @request DELETE:/operators/{user_id}
     * @secure
     */
    removeOperator: (userId, params = {}) =>
      this.request({
        path: `/operators/${userId}`,
        method: "DELETE",
        secure: true,
        ...params,
      }),
  };
  portfolio = {
    /**
     * @description A repeated call returns the existing portfolio.
     *
     * @tags portfolio
     * @name CreatePortfolio
     * @summary Create Portfolio
     * @request POST:/portfolio
     * @secure
     */
    createPortfolio: (params = {}) =>
      this.request({
        path: `/portfolio`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags portfolio
     * @name SetPortfolioSlug
     * @summary Set Portfolio Slug
     * @request PUT:/portfolio/slug
     * @secure
     */
    setPortfolioSlug: (data, params = {}) =>
      this.request({
        path: `/portfolio/slug`,
        method: "PUT",
        body: data,
        secure: true,
        type: ContentType.Json,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags portfolio
     * @name SetPortfolioPublication
     * @summary Set Portfolio Publication
     * @request PUT:/portfolio/publication
     * @secure
     */
    setPortfolioPublication: (data, params = {}) =>
      this.request({
        path: `/portfolio/publication`,
        method: "PUT",
        body: data,
        secure: true,
        type: ContentType.Json,
        format: "json",
        ...params,
      }),
  };
  proposals = {
    /**
     * @description A repeated call has no second effect.
     *
     * @tags proposals
     * @name SendProposal
     * @summary Send Proposal
     * @request POST:/proposals/{proposal_id}/send
     * @secure
     */
    sendProposal: (proposalId, data, params = {}) =>
      this.request({
        path: `/proposals/${proposalId}/send`,
        method: "POST",
        body: data,
        secure: true,
        type: ContentType.Json,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags proposals
     * @name ResendProposal
     * @summary Resend Proposal
     * @request POST:/proposals/{proposal_id}/resend
     * @secure
     */
    resendProposal: (proposalId, params = {}) =>
      this.request({
        path: `/proposals/${proposalId}/resend`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags proposals
     * @name RegenerateProposalLink
     * @summary Regenerate Proposal Link
     * @request POST:/proposals/{proposal_id}/regenerate-link
     * @secure
     */
    regenerateProposalLink: (proposalId, params = {}) =>
      this.request({
        path: `/proposals/${proposalId}/regenerate-link`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
  };
  shares = {
    /**
     * No description
     *
     * @tags shares
     * @name SendShare
     * @summary Send Share
     * @request POST:/shares/{share_id}/send
     * @secure
     */
    sendShare: (shareId, params = {}) =>
      this.request({
        path: `/shares/${shareId}/send`,
        method: "POST",
        secure: true,
        format: "json",
        ...params,
      }),
  };
  sync = {
    /**
     * @description It needs no token, because a deletion ends every session. An unknown account is not deleted: the server may have been restored from an older backup.
     *
     * @tags sync
     * @name GetAccountStatus
     * @summary Get Account Status
     * @request GET:/sync/accounts/{account_id}
     */
    getAccountStatus: (accountId, params = {}) =>
      this.request({
        path: `/sync/accounts/${accountId}`,
        method: "GET",
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags sync
     * @name PushOperations
     * @summary Push Operations
     * @request POST:/sync/push
     * @secure
     */
    pushOperations: (data, params = {}) =>
      this.request({
        path: `/sync/push`,
        method: "POST",
        body: data,
        secure: true,
        type: ContentType.Json,
        format: "json",
        ...params,
      }),
    /**
     * No description
     *
     * @tags sync
     * @name PullChanges
     * @summary Pull Changes
     * @request GET:/sync/pull
     * @secure
     */
    pullChanges: (query, params = {}) =>
      this.request({
        path: `/sync/pull`,
        method: "GET",
        query: query,
        secure: true,
        format: "json",
        ...params,
      }),
  };
  health = {
    /**
     * No description
     *
     * @tags sync
     * @name GetHealth
     * @summary Get Health
     * @request GET:/health
     */
    getHealth: (params = {}) =>
      this.request({
        path: `/health`,
        method: "GET",
        format: "json",
        ...params,
      }),
  };
}
