export interface paths {
    "/openapi.json": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/files/{*}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query: {
                    expires: string;
                    signature: string;
                };
                header?: never;
                path: {
                    "*": string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/healthz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            status: "ok";
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/readyz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            isReady: boolean;
                        };
                    };
                };
                /** @description Default Response */
                503: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            isReady: boolean;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["CurrentUser"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/me/export-link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            url: string;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/exports/{sessionId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query: {
                    expires: string;
                    signature: string;
                };
                header?: never;
                path: {
                    sessionId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/ads/next": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            ad: components["schemas"]["Ad"] | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/ads/{adId}/impressions/{idempotencyKey}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    adId: string;
                    idempotencyKey: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        isTapped: boolean;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/ads/{adId}/report": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    adId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @enum {string} */
                        reason: "offensive" | "misleading" | "irrelevant";
                    };
                };
            };
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/config": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["AppConfig"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/auth/codes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        identifier: string;
                        regionCode?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/auth/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                    limit?: number;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["DeviceSession"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        identifier: string;
                        regionCode?: string;
                        code: string;
                        deviceName?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            token: string;
                            /** Format: uuid */
                            userId: string;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/auth/sessions/current": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/auth/sessions/{sessionId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    sessionId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/me/identifiers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            identifiers: {
                                /** @enum {string} */
                                kind: "email" | "phone";
                                value: string;
                            }[];
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        identifier: string;
                        regionCode?: string;
                        code: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/billing/status": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["BillingStatus"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/billing/boosts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["BillingStatus"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/billing/purchases": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @enum {string} */
                        storePlatform: "ios" | "android";
                        purchaseToken: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["BillingStatus"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/billing/notifications/app-store": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/billing/notifications/google-play": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/matches/{matchId}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: {
                    cursor?: number;
                    limit?: number;
                };
                header?: never;
                path: {
                    matchId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["Message"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    matchId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        clientId: string;
                        body: string;
                        isWarningConfirmed?: boolean;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["TextMessage"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/matches/{matchId}/read-marker": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    matchId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        sequence: number;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/matches/{matchId}/typing": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    matchId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/matches": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                    limit?: number;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["MatchSummary"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/matches/unread-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            unreadCount: number;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/matches/changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        cursors: {
                            /** Format: uuid */
                            matchId: string;
                            sequence: number | null;
                        }[];
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            changes: components["schemas"]["MatchChange"][];
                            endedMatchIds: string[];
                            unreadCount: number;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/matches/{matchId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    matchId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["MatchSummary"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    matchId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/date-plans": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query: {
                    cursor?: string;
                    limit?: number;
                    section: "unanswered" | "upcoming" | "past";
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["DatePlanListItem"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/date-plans/unanswered-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            unansweredCount: number;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/date-plans/{datePlanId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    datePlanId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            matchId: string;
                            /** @enum {string} */
                            state: "proposed" | "countered" | "confirmed" | "declined" | "cancelled" | "met" | "not_met";
                            revision: number;
                            isProposer: boolean;
                            title: string;
                            place: string;
                            pin: {
                                latitude: number;
                                longitude: number;
                            } | null;
                            slots: string[];
                            chosenSlot: string | null;
                            isMeetingPromptOpen: boolean;
                            viewerMeetingAnswer: boolean | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/matches/{matchId}/date-plans": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    matchId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        title: string;
                        place: string;
                        pin?: {
                            latitude: number;
                            longitude: number;
                        } | null;
                        slots: string[];
                        /** Format: uuid */
                        clientId: string;
                        /** @default false */
                        isWarningConfirmed?: boolean;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            matchId: string;
                            /** @enum {string} */
                            state: "proposed" | "countered" | "confirmed" | "declined" | "cancelled" | "met" | "not_met";
                            revision: number;
                            isProposer: boolean;
                            title: string;
                            place: string;
                            pin: {
                                latitude: number;
                                longitude: number;
                            } | null;
                            slots: string[];
                            chosenSlot: string | null;
                            isMeetingPromptOpen: boolean;
                            viewerMeetingAnswer: boolean | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/date-plans/{datePlanId}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    datePlanId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        revision: number;
                        slotIndex: number;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            matchId: string;
                            /** @enum {string} */
                            state: "proposed" | "countered" | "confirmed" | "declined" | "cancelled" | "met" | "not_met";
                            revision: number;
                            isProposer: boolean;
                            title: string;
                            place: string;
                            pin: {
                                latitude: number;
                                longitude: number;
                            } | null;
                            slots: string[];
                            chosenSlot: string | null;
                            isMeetingPromptOpen: boolean;
                            viewerMeetingAnswer: boolean | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/date-plans/{datePlanId}/counter": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    datePlanId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        revision: number;
                        slots: string[];
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            matchId: string;
                            /** @enum {string} */
                            state: "proposed" | "countered" | "confirmed" | "declined" | "cancelled" | "met" | "not_met";
                            revision: number;
                            isProposer: boolean;
                            title: string;
                            place: string;
                            pin: {
                                latitude: number;
                                longitude: number;
                            } | null;
                            slots: string[];
                            chosenSlot: string | null;
                            isMeetingPromptOpen: boolean;
                            viewerMeetingAnswer: boolean | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/date-plans/{datePlanId}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    datePlanId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        revision: number;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            matchId: string;
                            /** @enum {string} */
                            state: "proposed" | "countered" | "confirmed" | "declined" | "cancelled" | "met" | "not_met";
                            revision: number;
                            isProposer: boolean;
                            title: string;
                            place: string;
                            pin: {
                                latitude: number;
                                longitude: number;
                            } | null;
                            slots: string[];
                            chosenSlot: string | null;
                            isMeetingPromptOpen: boolean;
                            viewerMeetingAnswer: boolean | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/date-plans/{datePlanId}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    datePlanId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            matchId: string;
                            /** @enum {string} */
                            state: "proposed" | "countered" | "confirmed" | "declined" | "cancelled" | "met" | "not_met";
                            revision: number;
                            isProposer: boolean;
                            title: string;
                            place: string;
                            pin: {
                                latitude: number;
                                longitude: number;
                            } | null;
                            slots: string[];
                            chosenSlot: string | null;
                            isMeetingPromptOpen: boolean;
                            viewerMeetingAnswer: boolean | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/date-plans/{datePlanId}/meeting-answer": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    datePlanId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        hasMet: boolean;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            matchId: string;
                            /** @enum {string} */
                            state: "proposed" | "countered" | "confirmed" | "declined" | "cancelled" | "met" | "not_met";
                            revision: number;
                            isProposer: boolean;
                            title: string;
                            place: string;
                            pin: {
                                latitude: number;
                                longitude: number;
                            } | null;
                            slots: string[];
                            chosenSlot: string | null;
                            isMeetingPromptOpen: boolean;
                            viewerMeetingAnswer: boolean | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/date-plans/{datePlanId}/calendar-link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    datePlanId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            url: string;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/date-plans/{datePlanId}/event.ics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query: {
                    expires: string;
                    signature: string;
                };
                header?: never;
                path: {
                    datePlanId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/discovery/cards": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["DiscoveryCards"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/discovery/filters": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            minAge: number;
                            maxAge: number;
                            maxDistanceKm: number;
                            goals: ("companionship" | "partnership" | "marriage" | "social_protection" | "friendship" | "casual")[];
                            advanced: {
                                values: ("honesty" | "family" | "growth" | "kindness" | "adventure" | "independence" | "ambition" | "faith")[];
                                lifestyleRanges: {
                                    drinking: {
                                        min: number;
                                        max: number;
                                    };
                                    smoking: {
                                        min: number;
                                        max: number;
                                    };
                                    activity: {
                                        min: number;
                                        max: number;
                                    };
                                    socialEnergy: {
                                        min: number;
                                        max: number;
                                    };
                                    childrenPreference: {
                                        min: number;
                                        max: number;
                                    };
                                };
                                isVerifiedOnly: boolean;
                                minTrustScore: number;
                            };
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        minAge: number;
                        maxAge: number;
                        maxDistanceKm: number;
                        goals: ("companionship" | "partnership" | "marriage" | "social_protection" | "friendship" | "casual")[];
                        advanced: {
                            values: ("honesty" | "family" | "growth" | "kindness" | "adventure" | "independence" | "ambition" | "faith")[];
                            lifestyleRanges: {
                                drinking: {
                                    min: number;
                                    max: number;
                                };
                                smoking: {
                                    min: number;
                                    max: number;
                                };
                                activity: {
                                    min: number;
                                    max: number;
                                };
                                socialEnergy: {
                                    min: number;
                                    max: number;
                                };
                                childrenPreference: {
                                    min: number;
                                    max: number;
                                };
                            };
                            isVerifiedOnly: boolean;
                            minTrustScore: number;
                        };
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            minAge: number;
                            maxAge: number;
                            maxDistanceKm: number;
                            goals: ("companionship" | "partnership" | "marriage" | "social_protection" | "friendship" | "casual")[];
                            advanced: {
                                values: ("honesty" | "family" | "growth" | "kindness" | "adventure" | "independence" | "ambition" | "faith")[];
                                lifestyleRanges: {
                                    drinking: {
                                        min: number;
                                        max: number;
                                    };
                                    smoking: {
                                        min: number;
                                        max: number;
                                    };
                                    activity: {
                                        min: number;
                                        max: number;
                                    };
                                    socialEnergy: {
                                        min: number;
                                        max: number;
                                    };
                                    childrenPreference: {
                                        min: number;
                                        max: number;
                                    };
                                };
                                isVerifiedOnly: boolean;
                                minTrustScore: number;
                            };
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/members/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    userId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["MemberDetail"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/swipes/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    userId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @enum {string} */
                        kind: "pass" | "like" | "super_like";
                        comment?: {
                            /** @enum {string} */
                            subject: "prompt";
                            promptId: string;
                            text: string;
                        } | {
                            /** @enum {string} */
                            subject: "photo";
                            /** Format: uuid */
                            photoId: string;
                            text: string;
                        };
                        /** @default false */
                        isWarningConfirmed?: boolean;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SwipeResult"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/passes/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    userId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/likes/received": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                    limit?: number;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ReceivedLikes"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/matches/{matchId}/games": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    matchId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @default false */
                        isWarningConfirmed?: boolean;
                        /** Format: uuid */
                        clientId: string;
                        setup: {
                            /** @enum {string} */
                            kind: "two_truths";
                            statements: string[];
                            lieIndex: number;
                        } | {
                            /** @enum {string} */
                            kind: "this_or_that" | "would_you_rather";
                            optionIndex: number;
                            promptId: string;
                        } | {
                            /** @enum {string} */
                            kind: "roulette";
                            answer: string;
                            promptId: string;
                        } | {
                            /** @enum {string} */
                            kind: "emoji_story";
                            emoji: string;
                        };
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["GameView"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/matches/{matchId}/games/{gameId}/moves": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    matchId: string;
                    gameId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @default false */
                        isWarningConfirmed?: boolean;
                        move: {
                            /** @enum {string} */
                            kind: "two_truths";
                            guessIndex: number;
                        } | {
                            /** @enum {string} */
                            kind: "this_or_that" | "would_you_rather";
                            optionIndex: number;
                        } | {
                            /** @enum {string} */
                            kind: "roulette";
                            answer: string;
                        } | {
                            /** @enum {string} */
                            kind: "emoji_story";
                            turnIndex: number;
                            emoji: string;
                        };
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["GameView"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/matches/{matchId}/games/prompt-usage": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    matchId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            useCounts: {
                                [key: string]: number;
                            };
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/hidden-contacts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                    limit?: number;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["HiddenContact"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        identifier: string;
                        regionCode?: string;
                        label?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HiddenContact"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/hidden-contacts/{contactId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    contactId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/journal-notes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                    limit?: number;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["JournalNote"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/matches/{matchId}/journal-notes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                    limit?: number;
                };
                header?: never;
                path: {
                    matchId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["JournalNote"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/journal-notes/{noteId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    noteId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        title: string;
                        body: string;
                        matchId: string | null;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["JournalNote"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    noteId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/support": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/terms": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/privacy": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/child-safety": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/fonts/heading.woff2": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/former-matches": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                    limit?: number;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["FormerMatch"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                    limit?: number;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["Block"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        userId: string;
                        name?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/blocks/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    userId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/moderation/queues": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            queues: components["schemas"]["QueueCount"][];
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/moderation/cases/{caseKind}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                    limit?: number;
                };
                header?: never;
                path: {
                    caseKind: "report" | "flagged_text" | "photo" | "verification" | "appeal" | "ban";
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["CaseSummary"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/moderation/cases/{caseKind}/{caseId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    caseKind: "report" | "flagged_text" | "photo" | "verification" | "appeal" | "ban";
                    caseId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["CaseDetail"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/moderation/cases/{caseKind}/{caseId}/decision": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    caseKind: "report" | "flagged_text" | "photo" | "verification" | "appeal" | "ban";
                    caseId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @enum {string} */
                        action: "approve" | "dismiss" | "reverse_ban";
                    } | {
                        /** @enum {string} */
                        action: "reject" | "warn" | "ban";
                        reason: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["DecisionResult"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/moderation/audit-log": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                    limit?: number;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["AuditEntry"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @enum {string} */
                        reason: "harassment" | "threat" | "outing_or_blackmail" | "sexual_content" | "scam" | "fake_profile" | "underage" | "other";
                        /** @default  */
                        note?: string;
                        /** Format: uuid */
                        clientId: string;
                        /** Format: uuid */
                        targetId: string;
                        /** Format: uuid */
                        messageId?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/sanctions/active": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ActiveSanctions"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/warnings/{warningId}/acknowledgement": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    warningId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/bans/{banId}/appeal": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    banId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        text: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/verifications/current": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["VerificationStatus"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/verifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["PoseChallenge"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                    limit?: number;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["Notification"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/notifications/unread-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            unreadCount: number;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/notifications/read-marker": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        newestId: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/notifications/preferences": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            isMatchPushEnabled: boolean;
                            isMessagePushEnabled: boolean;
                            isDatePushEnabled: boolean;
                            isAccountPushEnabled: boolean;
                            isPreviewEnabled: boolean;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        isMatchPushEnabled?: boolean;
                        isMessagePushEnabled?: boolean;
                        isDatePushEnabled?: boolean;
                        isAccountPushEnabled?: boolean;
                        isPreviewEnabled?: boolean;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            isMatchPushEnabled: boolean;
                            isMessagePushEnabled: boolean;
                            isDatePushEnabled: boolean;
                            isAccountPushEnabled: boolean;
                            isPreviewEnabled: boolean;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        trace?: never;
    };
    "/v1/notifications/push-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @enum {string} */
                        platform: "ios" | "android";
                        token: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            photos: components["schemas"]["OwnPhoto"][];
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post: {
            parameters: {
                query?: never;
                header: {
                    "idempotency-key": string;
                };
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "image/jpeg": string;
                    "image/png": string;
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["OwnPhoto"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/photos/order": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        photoIds: string[];
                    };
                };
            };
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/photos/{photoId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    photoId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/me/profile": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["OwnProfile"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/me/profile/basics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        name: string;
                        /** Format: date */
                        birthdate: string;
                        /** @enum {string} */
                        gender: "woman" | "man" | "non_binary";
                        genderDescription: string;
                        orientation: string;
                        isOrientationVisible: boolean;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["OwnProfile"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/me/profile/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        photoIds: string[];
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["OwnProfile"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/me/profile/about": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        bio: string;
                        prompts: {
                            promptId: string;
                            answer: string;
                        }[];
                        interests: string[];
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["OwnProfile"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/me/profile/lifestyle": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        drinking: number;
                        smoking: number;
                        activity: number;
                        socialEnergy: number;
                        childrenPreference: number;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["OwnProfile"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/me/profile/values": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        valueRanking: ("honesty" | "family" | "growth" | "kindness" | "adventure" | "independence" | "ambition" | "faith")[];
                        topValues: ("honesty" | "family" | "growth" | "kindness" | "adventure" | "independence" | "ambition" | "faith")[];
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["OwnProfile"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/me/profile/goals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        goals: ("companionship" | "partnership" | "marriage" | "social_protection" | "friendship" | "casual")[];
                        isSocialProtectionDiscoverable: boolean;
                        seeking: ("woman" | "man" | "non_binary")[];
                        minAge: number;
                        maxAge: number;
                        maxDistanceKm: number;
                        cityId: number;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["OwnProfile"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/me/visibility": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        isDiscoverable?: boolean;
                        isIncognito?: boolean;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["OwnProfile"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        trace?: never;
    };
    "/v1/me/time-zone": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        timeZone: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/telemetry/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @enum {string} */
                        name: "onboarding_chapter_done";
                        chapterNumber: number;
                    } | {
                        /** @enum {string} */
                        name: "match_created" | "date_met";
                    };
                };
            };
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/telemetry/crash-reports/{reportId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    reportId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @enum {string} */
                        platform: "ios" | "android";
                        appVersion: string;
                        isFatal: boolean;
                        errorName: string;
                        stackFrames: string[];
                    };
                };
            };
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/trust": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["TrustSummary"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/trust/adjustments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                    limit?: number;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["TrustAdjustment"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/delete-account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/x-www-form-urlencoded": {
                        identifier: string;
                        regionCode?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/delete-account/confirmation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/x-www-form-urlencoded": {
                        identifier: string;
                        regionCode?: string;
                        code: string;
                        /** @enum {string} */
                        confirmation: "on";
                    };
                };
            };
            responses: {
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/verifications/{verificationId}/selfie": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    verificationId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "image/jpeg": string;
                    "image/png": string;
                };
            };
            responses: {
                /** @description Default Response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": unknown;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        GameViewInput: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            matchId: string;
            /** @enum {string} */
            state: "open" | "done";
            isStarter: boolean;
            nextPlayer: ("viewer" | "partner") | null;
            /** @constant */
            kind: "two_truths";
            statements: string[];
            lieIndex: number | null;
            guessIndex: number | null;
        } | {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            matchId: string;
            /** @enum {string} */
            state: "open" | "done";
            isStarter: boolean;
            nextPlayer: ("viewer" | "partner") | null;
            /** @enum {string} */
            kind: "this_or_that" | "would_you_rather";
            prompt: {
                id: string;
                options: string[];
            };
            viewerOptionIndex: number | null;
            partnerOptionIndex: number | null;
        } | {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            matchId: string;
            /** @enum {string} */
            state: "open" | "done";
            isStarter: boolean;
            nextPlayer: ("viewer" | "partner") | null;
            /** @constant */
            kind: "roulette";
            prompt: {
                id: string;
                question: string;
            };
            viewerAnswer: string | null;
            partnerAnswer: string | null;
        } | {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            matchId: string;
            /** @enum {string} */
            state: "open" | "done";
            isStarter: boolean;
            nextPlayer: ("viewer" | "partner") | null;
            /** @constant */
            kind: "emoji_story";
            turns: {
                /** @enum {string} */
                author: "viewer" | "partner";
                emoji: string;
            }[];
        };
        ErrorResponseInput: {
            code: string;
            message: string;
            details?: {
                [key: string]: string | number | boolean;
            };
        };
        DeviceSessionInput: {
            /** Format: uuid */
            id: string;
            deviceName: string;
            isCurrent: boolean;
            createdAt: unknown;
            lastUsedAt: unknown;
        };
        NotificationInput: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            type: "new_match" | "new_message" | "date_proposed" | "date_confirmed" | "date_updated" | "date_cancelled" | "did_you_meet" | "photo_rejected" | "verification_approved" | "verification_rejected" | "report_reviewed" | "account_updated";
            matchId: string | null;
            partnerName: string | null;
            slot: unknown | null;
            reason: string | null;
            isRead: boolean;
            createdAt: unknown;
        };
        BlockInput: {
            /** Format: uuid */
            userId: string;
            name: string;
            createdAt: unknown;
        };
        FormerMatchInput: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            partnerId: string;
            partnerName: string;
            createdAt: unknown;
        };
        BillingStatusInput: {
            isPremium: boolean;
            subscription: {
                /** @enum {string} */
                plan: "monthly" | "quarterly";
                storePlatform: ("ios" | "android") | null;
                /** @enum {string} */
                state: "pending" | "active" | "grace_period" | "billing_retry" | "paused" | "expired";
                expiresAt: unknown | null;
                willRenew: boolean;
            } | null;
            boost: {
                remainingMs: number;
                nextAvailableAt: unknown | null;
            };
        };
        CurrentUserInput: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            role: "member" | "moderator";
            /** @enum {string} */
            status: "active" | "warned" | "banned" | "deleting";
            onboardingStep: number;
            isVerified: boolean;
            isPremium: boolean;
            trustScore: number;
            timeZone: string;
        };
        OwnProfileInput: {
            isDiscoverable: boolean;
            isIncognito: boolean;
            onboardingStep: number;
            basics: {
                name: string;
                /** Format: date */
                birthdate: string;
                /** @enum {string} */
                gender: "woman" | "man" | "non_binary";
                genderDescription: string;
                orientation: string;
                isOrientationVisible: boolean;
            } | null;
            about: {
                bio: string;
                prompts: {
                    promptId: string;
                    answer: string;
                }[];
                interests: string[];
            } | null;
            lifestyle: {
                drinking: number;
                smoking: number;
                activity: number;
                socialEnergy: number;
                childrenPreference: number;
            } | null;
            values: {
                valueRanking: ("honesty" | "family" | "growth" | "kindness" | "adventure" | "independence" | "ambition" | "faith")[];
                topValues: ("honesty" | "family" | "growth" | "kindness" | "adventure" | "independence" | "ambition" | "faith")[];
            } | null;
            goals: {
                goals: ("companionship" | "partnership" | "marriage" | "social_protection" | "friendship" | "casual")[];
                isSocialProtectionDiscoverable: boolean;
                seeking: ("woman" | "man" | "non_binary")[];
                minAge: number;
                maxAge: number;
                maxDistanceKm: number;
                cityId: number;
            } | null;
        };
        PhotoInput: {
            /** Format: uuid */
            id: string;
            url: string;
        };
        OwnPhotoInput: {
            /** Format: uuid */
            id: string;
            url: string;
            /** @enum {string} */
            state: "pending" | "approved";
        };
        TrustSummaryInput: {
            trustScore: number;
            isVerified: boolean;
            rewardedDateCount: number;
        };
        TrustAdjustmentInput: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            reason: "verified" | "verification_lapsed" | "date_met" | "report_actioned" | "report_reversed" | "message_flagged" | "message_cleared";
            points: number;
            createdAt: unknown;
        };
        MemberSummaryInput: {
            /** Format: uuid */
            id: string;
            name: string;
            isVerified: boolean;
            photo: components["schemas"]["PhotoInput"] | null;
        };
        PoseChallengeInput: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            pose: "thumbs_up" | "peace_sign" | "open_palm" | "three_fingers" | "point_up" | "touch_nose" | "touch_ear" | "cover_eye" | "hand_on_head" | "hand_on_cheek" | "fist_under_chin" | "hand_on_shoulder";
            expiresAt: unknown;
        };
        VerificationStatusInput: {
            /** @enum {string} */
            state: "unverified" | "pending" | "approved" | "rejected" | "lapsed";
            rejectionReason: string | null;
        };
        EvidenceMessageInput: {
            sequence: number;
            isFromTarget: boolean;
            isReported: boolean;
            /** @enum {string} */
            kind: "text" | "game" | "date";
            text: string;
            createdAt: unknown;
        };
        CaseEvidenceInput: {
            /** @constant */
            kind: "photo";
            photo: components["schemas"]["PhotoInput"];
        } | {
            /** @constant */
            kind: "report";
            /** @enum {string} */
            reason: "harassment" | "threat" | "outing_or_blackmail" | "sexual_content" | "scam" | "fake_profile" | "underage" | "other";
            note: string;
            isFinalStrike: boolean;
            messages: components["schemas"]["EvidenceMessageInput"][];
        } | {
            /** @constant */
            kind: "flagged_text";
            /** @enum {string} */
            source: "message" | "game" | "date_plan" | "like_comment" | "profile";
            text: string;
            messages: components["schemas"]["EvidenceMessageInput"][];
        } | {
            /** @constant */
            kind: "verification";
            /** @enum {string} */
            pose: "thumbs_up" | "peace_sign" | "open_palm" | "three_fingers" | "point_up" | "touch_nose" | "touch_ear" | "cover_eye" | "hand_on_head" | "hand_on_cheek" | "fist_under_chin" | "hand_on_shoulder";
            selfie: components["schemas"]["PhotoInput"];
            comparedPhotos: components["schemas"]["PhotoInput"][];
        } | {
            /** @constant */
            kind: "ban";
            reason: string;
            createdAt: unknown;
            appealText: string | null;
        };
        QueueCountInput: {
            /** @enum {string} */
            kind: "report" | "flagged_text" | "photo" | "verification" | "appeal" | "ban";
            caseCount: number;
            urgentCount: number;
        };
        CaseSummaryInput: {
            /** @enum {string} */
            kind: "report" | "flagged_text" | "photo" | "verification" | "appeal" | "ban";
            /** Format: uuid */
            id: string;
            categories: ("harassment" | "threat" | "outing_or_blackmail" | "sexual_content" | "scam" | "fake_profile" | "underage" | "other" | "abusive_language" | "sexual_pressure" | "money_request" | "statistical")[];
            isUrgent: boolean;
            createdAt: unknown;
            target: components["schemas"]["MemberSummaryInput"] | null;
        };
        AuditEntryInput: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            caseKind: "report" | "flagged_text" | "photo" | "verification" | "appeal" | "ban";
            /** @enum {string} */
            action: "approve" | "dismiss" | "reverse_ban" | "reject" | "warn" | "ban";
            reason: string;
            sanctionKind: ("warning" | "ban") | null;
            moderatorName: string | null;
            targetName: string | null;
            createdAt: unknown;
        };
        CaseTargetInput: {
            /** Format: uuid */
            id: string;
            name: string | null;
            age: number | null;
            /** @enum {string} */
            status: "active" | "warned" | "banned" | "deleting";
            isVerified: boolean;
            trustScore: number;
            strikeCount: number;
            createdAt: unknown;
            bio: string;
            promptAnswers: string[];
            photos: components["schemas"]["PhotoInput"][];
        };
        CaseDetailInput: {
            /** @enum {string} */
            kind: "report" | "flagged_text" | "photo" | "verification" | "appeal" | "ban";
            /** Format: uuid */
            id: string;
            categories: ("harassment" | "threat" | "outing_or_blackmail" | "sexual_content" | "scam" | "fake_profile" | "underage" | "other" | "abusive_language" | "sexual_pressure" | "money_request" | "statistical")[];
            isUrgent: boolean;
            createdAt: unknown;
            evidence: components["schemas"]["CaseEvidenceInput"];
            target: components["schemas"]["CaseTargetInput"];
            history: components["schemas"]["AuditEntryInput"][];
        };
        DecisionResultInput: {
            sanctionKind: ("warning" | "ban") | null;
            nextCaseId: string | null;
        };
        BanInput: {
            /** Format: uuid */
            id: string;
            reason: string;
            createdAt: unknown;
            appeal: {
                text: string;
                rejectionReason: string | null;
            } | null;
        };
        ActiveSanctionsInput: {
            warning: {
                /** Format: uuid */
                id: string;
                reason: string;
                createdAt: unknown;
            } | null;
            ban: components["schemas"]["BanInput"] | null;
        };
        AdInput: {
            /** Format: uuid */
            id: string;
            title: string;
            body: string;
            linkUrl: string;
            linkHost: string;
            imageUrl: string | null;
        };
        AppConfigInput: {
            signInMethods: ("email" | "phone")[];
            pushPlatforms: ("ios" | "android")[];
            storePlatforms: ("ios" | "android")[];
            productIds: {
                monthly: string;
                quarterly: string;
            };
            adFrequency: number;
            supportEmail: string;
        };
        TextMessageInput: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            matchId: string;
            /** Format: uuid */
            senderId: string;
            /** Format: uuid */
            clientId: string;
            sequence: number;
            createdAt: unknown;
            /** @constant */
            kind: "text";
            body: string;
            quotedText: string | null;
        };
        DatePlanListItemInput: {
            datePlan: {
                /** Format: uuid */
                id: string;
                /** Format: uuid */
                matchId: string;
                /** @enum {string} */
                state: "proposed" | "countered" | "confirmed" | "declined" | "cancelled" | "met" | "not_met";
                revision: number;
                isProposer: boolean;
                title: string;
                place: string;
                pin: {
                    latitude: number;
                    longitude: number;
                } | null;
                slots: string[];
                chosenSlot: string | null;
                isMeetingPromptOpen: boolean;
                viewerMeetingAnswer: boolean | null;
            };
            partner: components["schemas"]["MemberSummaryInput"];
        };
        MessageInput: components["schemas"]["TextMessageInput"] | {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            matchId: string;
            /** Format: uuid */
            senderId: string;
            /** Format: uuid */
            clientId: string;
            sequence: number;
            createdAt: unknown;
            /** @constant */
            kind: "game";
            game: components["schemas"]["GameViewInput"];
        } | {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            matchId: string;
            /** Format: uuid */
            senderId: string;
            /** Format: uuid */
            clientId: string;
            sequence: number;
            createdAt: unknown;
            /** @constant */
            kind: "date";
            datePlan: {
                /** Format: uuid */
                id: string;
                /** Format: uuid */
                matchId: string;
                /** @enum {string} */
                state: "proposed" | "countered" | "confirmed" | "declined" | "cancelled" | "met" | "not_met";
                revision: number;
                isProposer: boolean;
                title: string;
                place: string;
                pin: {
                    latitude: number;
                    longitude: number;
                } | null;
                slots: string[];
                chosenSlot: string | null;
                isMeetingPromptOpen: boolean;
                viewerMeetingAnswer: boolean | null;
            };
        };
        MatchSummaryInput: {
            /** Format: uuid */
            id: string;
            partner: components["schemas"]["MemberSummaryInput"];
            totalScore: number;
            createdAt: unknown;
            lastActivityAt: unknown;
            lastMessage: components["schemas"]["MessageInput"] | null;
            unreadCount: number;
            lastSequence: number;
            partnerReadSequence: number;
        };
        MatchChangeInput: {
            match: components["schemas"]["MatchSummaryInput"];
            messages: components["schemas"]["MessageInput"][];
            /** @constant */
            type: "delta";
        } | {
            match: components["schemas"]["MatchSummaryInput"];
            messages: components["schemas"]["MessageInput"][];
            /** @constant */
            type: "snapshot";
            hasOlderMessages: boolean;
        };
        ComparableAnswersInput: {
            lifestyle: {
                drinking: number;
                smoking: number;
                activity: number;
                socialEnergy: number;
                childrenPreference: number;
            };
            valueRanking: ("honesty" | "family" | "growth" | "kindness" | "adventure" | "independence" | "ambition" | "faith")[];
            topValues: ("honesty" | "family" | "growth" | "kindness" | "adventure" | "independence" | "ambition" | "faith")[];
            goals: ("companionship" | "partnership" | "marriage" | "social_protection" | "friendship" | "casual")[];
            interests: string[];
        };
        MemberProfileInput: {
            /** Format: uuid */
            id: string;
            name: string;
            age: number;
            /** @enum {string} */
            gender: "woman" | "man" | "non_binary";
            genderDescription: string;
            orientation: string | null;
            bio: string;
            prompts: {
                promptId: string;
                question: string;
                answer: string;
            }[];
            lifestyle: {
                drinking: number;
                smoking: number;
                activity: number;
                socialEnergy: number;
                childrenPreference: number;
            };
            valueRanking: ("honesty" | "family" | "growth" | "kindness" | "adventure" | "independence" | "ambition" | "faith")[];
            topValues: ("honesty" | "family" | "growth" | "kindness" | "adventure" | "independence" | "ambition" | "faith")[];
            goals: ("companionship" | "partnership" | "marriage" | "social_protection" | "friendship" | "casual")[];
            interests: string[];
            photos: components["schemas"]["PhotoInput"][];
            cityName: string;
            distanceKm: number;
            compatibility: {
                totalScore: number;
                axisScores: {
                    lifestyle: number;
                    values: number;
                    goals: number;
                    proximity: number;
                    interests: number;
                };
            };
            trustScore: number;
            isVerified: boolean;
            hasSuperLikedViewer: boolean;
        };
        LikeAllowanceInput: {
            remainingLikeCount: number | null;
            remainingSuperLikeCount: number | null;
            resetsAt: unknown;
        };
        DiscoveryCardsInput: {
            cards: components["schemas"]["MemberProfileInput"][];
            viewer: components["schemas"]["ComparableAnswersInput"];
            viewerHiddenReason: ("account_status" | "low_trust" | "photos" | "discovery_off") | null;
            allowance: components["schemas"]["LikeAllowanceInput"];
        };
        MemberDetailInput: {
            profile: components["schemas"]["MemberProfileInput"];
            viewer: components["schemas"]["ComparableAnswersInput"];
            relationship: {
                canSwipe: boolean;
                hasLiked: boolean;
                matchId: string | null;
            };
        };
        SwipeResultInput: {
            matchId: string | null;
            allowance: components["schemas"]["LikeAllowanceInput"];
        };
        ReceivedLikeInput: {
            profile: components["schemas"]["MemberProfileInput"];
            comment: {
                text: string;
                quotedText: string;
            } | null;
            createdAt: unknown;
        };
        ReceivedLikesInput: {
            items: components["schemas"]["ReceivedLikeInput"][];
            nextCursor: string | null;
            likeCount: number;
            isLocked: boolean;
        };
        HiddenContactInput: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            kind: "email" | "phone";
            hint: string;
            label: string;
            createdAt: unknown;
        };
        JournalNoteInput: {
            /** Format: uuid */
            id: string;
            matchId: string | null;
            partnerName: string | null;
            title: string;
            body: string;
            createdAt: unknown;
            updatedAt: unknown;
        };
        GameView: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            matchId: string;
            /** @enum {string} */
            state: "open" | "done";
            isStarter: boolean;
            nextPlayer: ("viewer" | "partner") | null;
            /** @constant */
            kind: "two_truths";
            statements: string[];
            lieIndex: number | null;
            guessIndex: number | null;
        } | {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            matchId: string;
            /** @enum {string} */
            state: "open" | "done";
            isStarter: boolean;
            nextPlayer: ("viewer" | "partner") | null;
            /** @enum {string} */
            kind: "this_or_that" | "would_you_rather";
            prompt: {
                id: string;
                options: string[];
            };
            viewerOptionIndex: number | null;
            partnerOptionIndex: number | null;
        } | {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            matchId: string;
            /** @enum {string} */
            state: "open" | "done";
            isStarter: boolean;
            nextPlayer: ("viewer" | "partner") | null;
            /** @constant */
            kind: "roulette";
            prompt: {
                id: string;
                question: string;
            };
            viewerAnswer: string | null;
            partnerAnswer: string | null;
        } | {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            matchId: string;
            /** @enum {string} */
            state: "open" | "done";
            isStarter: boolean;
            nextPlayer: ("viewer" | "partner") | null;
            /** @constant */
            kind: "emoji_story";
            turns: {
                /** @enum {string} */
                author: "viewer" | "partner";
                emoji: string;
            }[];
        };
        ErrorResponse: {
            code: string;
            message: string;
            details?: {
                [key: string]: string | number | boolean;
            };
        };
        DeviceSession: {
            /** Format: uuid */
            id: string;
            deviceName: string;
            isCurrent: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            lastUsedAt: string;
        };
        Notification: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            type: "new_match" | "new_message" | "date_proposed" | "date_confirmed" | "date_updated" | "date_cancelled" | "did_you_meet" | "photo_rejected" | "verification_approved" | "verification_rejected" | "report_reviewed" | "account_updated";
            matchId: string | null;
            partnerName: string | null;
            slot: string | null;
            reason: string | null;
            isRead: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        Block: {
            /** Format: uuid */
            userId: string;
            name: string;
            /** Format: date-time */
            createdAt: string;
        };
        FormerMatch: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            partnerId: string;
            partnerName: string;
            /** Format: date-time */
            createdAt: string;
        };
        BillingStatus: {
            isPremium: boolean;
            subscription: {
                /** @enum {string} */
                plan: "monthly" | "quarterly";
                storePlatform: ("ios" | "android") | null;
                /** @enum {string} */
                state: "pending" | "active" | "grace_period" | "billing_retry" | "paused" | "expired";
                expiresAt: string | null;
                willRenew: boolean;
            } | null;
            boost: {
                remainingMs: number;
                nextAvailableAt: string | null;
            };
        };
        CurrentUser: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            role: "member" | "moderator";
            /** @enum {string} */
            status: "active" | "warned" | "banned" | "deleting";
            onboardingStep: number;
            isVerified: boolean;
            isPremium: boolean;
            trustScore: number;
            timeZone: string;
        };
        OwnProfile: {
            isDiscoverable: boolean;
            isIncognito: boolean;
            onboardingStep: number;
            basics: {
                name: string;
                /** Format: date */
                birthdate: string;
                /** @enum {string} */
                gender: "woman" | "man" | "non_binary";
                genderDescription: string;
                orientation: string;
                isOrientationVisible: boolean;
            } | null;
            about: {
                bio: string;
                prompts: {
                    promptId: string;
                    answer: string;
                }[];
                interests: string[];
            } | null;
            lifestyle: {
                drinking: number;
                smoking: number;
                activity: number;
                socialEnergy: number;
                childrenPreference: number;
            } | null;
            values: {
                valueRanking: ("honesty" | "family" | "growth" | "kindness" | "adventure" | "independence" | "ambition" | "faith")[];
                topValues: ("honesty" | "family" | "growth" | "kindness" | "adventure" | "independence" | "ambition" | "faith")[];
            } | null;
            goals: {
                goals: ("companionship" | "partnership" | "marriage" | "social_protection" | "friendship" | "casual")[];
                isSocialProtectionDiscoverable: boolean;
                seeking: ("woman" | "man" | "non_binary")[];
                minAge: number;
                maxAge: number;
                maxDistanceKm: number;
                cityId: number;
            } | null;
        };
        Photo: {
            /** Format: uuid */
            id: string;
            url: string;
        };
        OwnPhoto: {
            /** Format: uuid */
            id: string;
            url: string;
            /** @enum {string} */
            state: "pending" | "approved";
        };
        TrustSummary: {
            trustScore: number;
            isVerified: boolean;
            rewardedDateCount: number;
        };
        TrustAdjustment: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            reason: "verified" | "verification_lapsed" | "date_met" | "report_actioned" | "report_reversed" | "message_flagged" | "message_cleared";
            points: number;
            /** Format: date-time */
            createdAt: string;
        };
        MemberSummary: {
            /** Format: uuid */
            id: string;
            name: string;
            isVerified: boolean;
            photo: components["schemas"]["Photo"] | null;
        };
        PoseChallenge: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            pose: "thumbs_up" | "peace_sign" | "open_palm" | "three_fingers" | "point_up" | "touch_nose" | "touch_ear" | "cover_eye" | "hand_on_head" | "hand_on_cheek" | "fist_under_chin" | "hand_on_shoulder";
            /** Format: date-time */
            expiresAt: string;
        };
        VerificationStatus: {
            /** @enum {string} */
            state: "unverified" | "pending" | "approved" | "rejected" | "lapsed";
            rejectionReason: string | null;
        };
        EvidenceMessage: {
            sequence: number;
            isFromTarget: boolean;
            isReported: boolean;
            /** @enum {string} */
            kind: "text" | "game" | "date";
            text: string;
            /** Format: date-time */
            createdAt: string;
        };
        CaseEvidence: {
            /** @constant */
            kind: "photo";
            photo: components["schemas"]["Photo"];
        } | {
            /** @constant */
            kind: "report";
            /** @enum {string} */
            reason: "harassment" | "threat" | "outing_or_blackmail" | "sexual_content" | "scam" | "fake_profile" | "underage" | "other";
            note: string;
            isFinalStrike: boolean;
            messages: components["schemas"]["EvidenceMessage"][];
        } | {
            /** @constant */
            kind: "flagged_text";
            /** @enum {string} */
            source: "message" | "game" | "date_plan" | "like_comment" | "profile";
            text: string;
            messages: components["schemas"]["EvidenceMessage"][];
        } | {
            /** @constant */
            kind: "verification";
            /** @enum {string} */
            pose: "thumbs_up" | "peace_sign" | "open_palm" | "three_fingers" | "point_up" | "touch_nose" | "touch_ear" | "cover_eye" | "hand_on_head" | "hand_on_cheek" | "fist_under_chin" | "hand_on_shoulder";
            selfie: components["schemas"]["Photo"];
            comparedPhotos: components["schemas"]["Photo"][];
        } | {
            /** @constant */
            kind: "ban";
            reason: string;
            /** Format: date-time */
            createdAt: string;
            appealText: string | null;
        };
        QueueCount: {
            /** @enum {string} */
            kind: "report" | "flagged_text" | "photo" | "verification" | "appeal" | "ban";
            caseCount: number;
            urgentCount: number;
        };
        CaseSummary: {
            /** @enum {string} */
            kind: "report" | "flagged_text" | "photo" | "verification" | "appeal" | "ban";
            /** Format: uuid */
            id: string;
            categories: ("harassment" | "threat" | "outing_or_blackmail" | "sexual_content" | "scam" | "fake_profile" | "underage" | "other" | "abusive_language" | "sexual_pressure" | "money_request" | "statistical")[];
            isUrgent: boolean;
            /** Format: date-time */
            createdAt: string;
            target: components["schemas"]["MemberSummary"] | null;
        };
        AuditEntry: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            caseKind: "report" | "flagged_text" | "photo" | "verification" | "appeal" | "ban";
            /** @enum {string} */
            action: "approve" | "dismiss" | "reverse_ban" | "reject" | "warn" | "ban";
            reason: string;
            sanctionKind: ("warning" | "ban") | null;
            moderatorName: string | null;
            targetName: string | null;
            /** Format: date-time */
            createdAt: string;
        };
        CaseTarget: {
            /** Format: uuid */
            id: string;
            name: string | null;
            age: number | null;
            /** @enum {string} */
            status: "active" | "warned" | "banned" | "deleting";
            isVerified: boolean;
            trustScore: number;
            strikeCount: number;
            /** Format: date-time */
            createdAt: string;
            bio: string;
            promptAnswers: string[];
            photos: components["schemas"]["Photo"][];
        };
        CaseDetail: {
            /** @enum {string} */
            kind: "report" | "flagged_text" | "photo" | "verification" | "appeal" | "ban";
            /** Format: uuid */
            id: string;
            categories: ("harassment" | "threat" | "outing_or_blackmail" | "sexual_content" | "scam" | "fake_profile" | "underage" | "other" | "abusive_language" | "sexual_pressure" | "money_request" | "statistical")[];
            isUrgent: boolean;
            /** Format: date-time */
            createdAt: string;
            evidence: components["schemas"]["CaseEvidence"];
            target: components["schemas"]["CaseTarget"];
            history: components["schemas"]["AuditEntry"][];
        };
        DecisionResult: {
            sanctionKind: ("warning" | "ban") | null;
            nextCaseId: string | null;
        };
        Ban: {
            /** Format: uuid */
            id: string;
            reason: string;
            /** Format: date-time */
            createdAt: string;
            appeal: {
                text: string;
                rejectionReason: string | null;
            } | null;
        };
        ActiveSanctions: {
            warning: {
                /** Format: uuid */
                id: string;
                reason: string;
                /** Format: date-time */
                createdAt: string;
            } | null;
            ban: components["schemas"]["Ban"] | null;
        };
        Ad: {
            /** Format: uuid */
            id: string;
            title: string;
            body: string;
            linkUrl: string;
            linkHost: string;
            imageUrl: string | null;
        };
        AppConfig: {
            signInMethods: ("email" | "phone")[];
            pushPlatforms: ("ios" | "android")[];
            storePlatforms: ("ios" | "android")[];
            productIds: {
                monthly: string;
                quarterly: string;
            };
            adFrequency: number;
            supportEmail: string;
        };
        TextMessage: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            matchId: string;
            /** Format: uuid */
            senderId: string;
            /** Format: uuid */
            clientId: string;
            sequence: number;
            /** Format: date-time */
            createdAt: string;
            /** @constant */
            kind: "text";
            body: string;
            quotedText: string | null;
        };
        DatePlanListItem: {
            datePlan: {
                /** Format: uuid */
                id: string;
                /** Format: uuid */
                matchId: string;
                /** @enum {string} */
                state: "proposed" | "countered" | "confirmed" | "declined" | "cancelled" | "met" | "not_met";
                revision: number;
                isProposer: boolean;
                title: string;
                place: string;
                pin: {
                    latitude: number;
                    longitude: number;
                } | null;
                slots: string[];
                chosenSlot: string | null;
                isMeetingPromptOpen: boolean;
                viewerMeetingAnswer: boolean | null;
            };
            partner: components["schemas"]["MemberSummary"];
        };
        Message: components["schemas"]["TextMessage"] | {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            matchId: string;
            /** Format: uuid */
            senderId: string;
            /** Format: uuid */
            clientId: string;
            sequence: number;
            /** Format: date-time */
            createdAt: string;
            /** @constant */
            kind: "game";
            game: components["schemas"]["GameView"];
        } | {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            matchId: string;
            /** Format: uuid */
            senderId: string;
            /** Format: uuid */
            clientId: string;
            sequence: number;
            /** Format: date-time */
            createdAt: string;
            /** @constant */
            kind: "date";
            datePlan: {
                /** Format: uuid */
                id: string;
                /** Format: uuid */
                matchId: string;
                /** @enum {string} */
                state: "proposed" | "countered" | "confirmed" | "declined" | "cancelled" | "met" | "not_met";
                revision: number;
                isProposer: boolean;
                title: string;
                place: string;
                pin: {
                    latitude: number;
                    longitude: number;
                } | null;
                slots: string[];
                chosenSlot: string | null;
                isMeetingPromptOpen: boolean;
                viewerMeetingAnswer: boolean | null;
            };
        };
        MatchSummary: {
            /** Format: uuid */
            id: string;
            partner: components["schemas"]["MemberSummary"];
            totalScore: number;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            lastActivityAt: string;
            lastMessage: components["schemas"]["Message"] | null;
            unreadCount: number;
            lastSequence: number;
            partnerReadSequence: number;
        };
        MatchChange: {
            match: components["schemas"]["MatchSummary"];
            messages: components["schemas"]["Message"][];
            /** @constant */
            type: "delta";
        } | {
            match: components["schemas"]["MatchSummary"];
            messages: components["schemas"]["Message"][];
            /** @constant */
            type: "snapshot";
            hasOlderMessages: boolean;
        };
        ComparableAnswers: {
            lifestyle: {
                drinking: number;
                smoking: number;
                activity: number;
                socialEnergy: number;
                childrenPreference: number;
            };
            valueRanking: ("honesty" | "family" | "growth" | "kindness" | "adventure" | "independence" | "ambition" | "faith")[];
            topValues: ("honesty" | "family" | "growth" | "kindness" | "adventure" | "independence" | "ambition" | "faith")[];
            goals: ("companionship" | "partnership" | "marriage" | "social_protection" | "friendship" | "casual")[];
            interests: string[];
        };
        MemberProfile: {
            /** Format: uuid */
            id: string;
            name: string;
            age: number;
            /** @enum {string} */
            gender: "woman" | "man" | "non_binary";
            genderDescription: string;
            orientation: string | null;
            bio: string;
            prompts: {
                promptId: string;
                question: string;
                answer: string;
            }[];
            lifestyle: {
                drinking: number;
                smoking: number;
                activity: number;
                socialEnergy: number;
                childrenPreference: number;
            };
            valueRanking: ("honesty" | "family" | "growth" | "kindness" | "adventure" | "independence" | "ambition" | "faith")[];
            topValues: ("honesty" | "family" | "growth" | "kindness" | "adventure" | "independence" | "ambition" | "faith")[];
            goals: ("companionship" | "partnership" | "marriage" | "social_protection" | "friendship" | "casual")[];
            interests: string[];
            photos: components["schemas"]["Photo"][];
            cityName: string;
            distanceKm: number;
            compatibility: {
                totalScore: number;
                axisScores: {
                    lifestyle: number;
                    values: number;
                    goals: number;
                    proximity: number;
                    interests: number;
                };
            };
            trustScore: number;
            isVerified: boolean;
            hasSuperLikedViewer: boolean;
        };
        LikeAllowance: {
            remainingLikeCount: number | null;
            remainingSuperLikeCount: number | null;
            /** Format: date-time */
            resetsAt: string;
        };
        DiscoveryCards: {
            cards: components["schemas"]["MemberProfile"][];
            viewer: components["schemas"]["ComparableAnswers"];
            viewerHiddenReason: ("account_status" | "low_trust" | "photos" | "discovery_off") | null;
            allowance: components["schemas"]["LikeAllowance"];
        };
        MemberDetail: {
            profile: components["schemas"]["MemberProfile"];
            viewer: components["schemas"]["ComparableAnswers"];
            relationship: {
                canSwipe: boolean;
                hasLiked: boolean;
                matchId: string | null;
            };
        };
        SwipeResult: {
            matchId: string | null;
            allowance: components["schemas"]["LikeAllowance"];
        };
        ReceivedLike: {
            profile: components["schemas"]["MemberProfile"];
            comment: {
                text: string;
                quotedText: string;
            } | null;
            /** Format: date-time */
            createdAt: string;
        };
        ReceivedLikes: {
            items: components["schemas"]["ReceivedLike"][];
            nextCursor: string | null;
            likeCount: number;
            isLocked: boolean;
        };
        HiddenContact: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            kind: "email" | "phone";
            hint: string;
            label: string;
            /** Format: date-time */
            createdAt: string;
        };
        JournalNote: {
            /** Format: uuid */
            id: string;
            matchId: string | null;
            partnerName: string | null;
            title: string;
            body: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
