// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Answer 200 if the database does. */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/audio/{token}.mp3": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Synthesize the text in an audio URL. The token alone authorizes the request. */
        get: operations["getAudio"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/checkout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create the URL of the checkout page for a product.
         * @description The flow ends on /checkout/complete, /checkout/cancelled or /checkout/failed. Only the webhook
         *     grants the purchase.
         */
        post: operations["createCheckout"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/entitlement": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Read the caller's entitlement.
         * @description The query parameter `installId` may replace the header. An unknown installId gets the
         *     entitlement of a new installation, and nothing is stored.
         */
        get: operations["getEntitlement"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/languages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Report what this server can do with each language now. */
        get: operations["listLanguages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/payments/webhook": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Grant the purchase of a successful payment, once per `paymentId`.
         * @description The request needs the Standard Webhooks headers `webhook-id`, `webhook-timestamp` and
         *     `webhook-signature`. Events of other types are acknowledged and ignored.
         */
        post: operations["receivePayment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/products": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the products and their prices. */
        get: operations["listProducts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/retranslate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Translate a corrected or typed text. Not billed. */
        post: operations["retranslateText"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/speech": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Return a new audio URL for a text, to replay a turn. Not billed. */
        post: operations["createSpeech"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/turn": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Transcribe and translate a recording.
         * @description The turn is billed after it succeeds. Repeating the request is free.
         */
        post: operations["createTurn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/voice-features": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Describe the voice in a recording, for My Voice. Not billed and not stored. */
        post: operations["createVoiceFeatures"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/warmup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start loading the engines of a language pair. */
        post: operations["warmUpLanguages"];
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
        /** CheckoutBody */
        CheckoutBody: {
            /** Checkouturl */
            checkoutUrl: string;
        };
        /** CheckoutRequest */
        CheckoutRequest: {
            productId: components["schemas"]["ProductId"];
        };
        /**
         * EntitlementBody
         * @description An installation's balances, as effective at the time of the response.
         */
        EntitlementBody: {
            /** Freesecondsleft */
            freeSecondsLeft: number;
            /**
             * Installid
             * Format: uuid
             */
            installId: string;
            /**
             * Passexpiresat
             * @description Null without an unexpired pass.
             */
            passExpiresAt: string | null;
            /**
             * Passsecondsleft
             * @description 0 once the pass has expired.
             */
            passSecondsLeft: number;
            /** @description `none` once the plan has lapsed. */
            plan: components["schemas"]["Plan"];
            /**
             * Planrenewsat
             * @description The time at which the plan lapses unless it is renewed. Null without a plan.
             */
            planRenewsAt: string | null;
            /**
             * Plansecondsleft
             * @description The remaining fair-use seconds of the current month. 0 without a plan.
             */
            planSecondsLeft: number;
        };
        /** ErrorBody */
        ErrorBody: {
            /**
             * Code
             * @enum {string}
             */
            code: "amountMismatch" | "audioExpired" | "audioTooLong" | "audioUndecodable" | "dailyLimitReached" | "databaseUnavailable" | "engineFailed" | "internalError" | "invalidOrder" | "invalidRequest" | "invalidSignature" | "languageUnavailable" | "methodNotAllowed" | "notEnoughSpeech" | "notFound" | "outOfMinutes" | "paymentsUnavailable" | "rateLimited" | "requestTooLarge" | "serverBusy" | "unauthorized";
            /**
             * Message
             * @description For developers. The app words its own text from `code`.
             */
            message: string;
        };
        /** HealthResponse */
        HealthResponse: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /** LanguageSupport */
        LanguageSupport: {
            /** Canspeak */
            canSpeak: boolean;
            /** Cantranscribe */
            canTranscribe: boolean;
            /**
             * Cantranslate
             * @description Any two languages with this flag form a pair.
             */
            canTranslate: boolean;
            /** Code */
            code: string;
            /**
             * Isexperimental
             * @description Recognition is poor or unmeasured.
             */
            isExperimental: boolean;
        };
        /** LanguagesResponse */
        LanguagesResponse: {
            /** Languages */
            languages: components["schemas"]["LanguageSupport"][];
            /** Supportsformality */
            supportsFormality: boolean;
        };
        /** Payment */
        Payment: {
            /** Amountcents */
            amountCents: number;
            /**
             * Email
             * @description The recipient of the receipt.
             * @default null
             */
            email: string | null;
            /** Ordertoken */
            orderToken: string;
            /**
             * Paymentid
             * @description Printable ASCII.
             */
            paymentId: string;
        };
        /** PaymentEvent */
        PaymentEvent: {
            data: components["schemas"]["Payment"];
            /**
             * Type
             * @constant
             */
            type: "payment.succeeded";
        };
        /**
         * Plan
         * @enum {string}
         */
        Plan: "none" | "monthly" | "annual";
        /** ProductBody */
        ProductBody: {
            /** Amountcents */
            amountCents: number;
            /**
             * Currency
             * @description An ISO 4217 code.
             */
            currency: string;
            id: components["schemas"]["ProductId"];
        };
        /**
         * ProductId
         * @enum {string}
         */
        ProductId: "tripPass" | "monthly" | "annual";
        /** ProductsBody */
        ProductsBody: {
            /** Products */
            products: components["schemas"]["ProductBody"][];
        };
        /** RetranslateRequest */
        RetranslateRequest: {
            /**
             * Formality
             * @default auto
             * @enum {string}
             */
            formality: "auto" | "formal" | "informal";
            /**
             * From
             * @example en-US
             * @example es-ES
             */
            from: string;
            /** Text */
            text: string;
            /**
             * To
             * @example en-US
             * @example es-ES
             */
            to: string;
            /** @default null */
            voiceFeatures: components["schemas"]["VoiceFeatures"] | null;
        };
        /** SilentTurn */
        SilentTurn: {
            /**
             * Silence
             * @constant
             */
            silence: true;
        };
        /** SpeechRequest */
        SpeechRequest: {
            /**
             * Language
             * @example en-US
             * @example es-ES
             */
            language: string;
            /** Text */
            text: string;
            /** @default null */
            voiceFeatures: components["schemas"]["VoiceFeatures"] | null;
        };
        /** SpeechResponse */
        SpeechResponse: {
            /**
             * Audiourl
             * @description Valid for 10 minutes. Null if the text cannot be spoken in its language.
             */
            audioUrl: string | null;
        };
        /** TranslatedTurn */
        TranslatedTurn: {
            /**
             * Audiourl
             * @description Valid for 10 minutes. Null if the text cannot be spoken in its language.
             */
            audioUrl: string | null;
            /** Billedseconds */
            billedSeconds: number;
            entitlement: components["schemas"]["EntitlementBody"];
            /** Originaltext */
            originalText: string;
            /**
             * Pronunciation
             * @description In Latin letters.
             * @default null
             */
            pronunciation: string | null;
            /** Translatedtext */
            translatedText: string;
            /**
             * @description Set if matchVoice derived them from enough voiced speech.
             * @default null
             */
            voiceFeatures: components["schemas"]["VoiceFeatures"] | null;
            /**
             * Warnings
             * @default []
             */
            warnings: ("numberMismatch" | "formalityIgnored")[];
        };
        /** TranslationResponse */
        TranslationResponse: {
            /**
             * Audiourl
             * @description Valid for 10 minutes. Null if the text cannot be spoken in its language.
             */
            audioUrl: string | null;
            /**
             * Pronunciation
             * @description In Latin letters.
             * @default null
             */
            pronunciation: string | null;
            /** Translatedtext */
            translatedText: string;
            /**
             * Warnings
             * @default []
             */
            warnings: ("numberMismatch" | "formalityIgnored")[];
        };
        /** TurnRequest */
        TurnRequest: {
            /**
             * Audio
             * Format: binary
             */
            audio: string;
            /**
             * Formality
             * @default auto
             * @enum {string}
             */
            formality: "auto" | "formal" | "informal";
            /**
             * Matchvoice
             * @description Derive voiceFeatures from `audio`, unless they are sent.
             * @default false
             */
            matchVoice: boolean;
            /**
             * Sourcelanguage
             * @example en-US
             * @example es-ES
             */
            sourceLanguage: string;
            /**
             * Targetlanguage
             * @example en-US
             * @example es-ES
             */
            targetLanguage: string;
            /**
             * Turnid
             * Format: uuid
             */
            turnId: string;
            /**
             * Voicefeatures
             * @default null
             */
            voiceFeatures: string;
        };
        /** TurnResponse */
        TurnResponse: components["schemas"]["TranslatedTurn"] | components["schemas"]["SilentTurn"];
        /**
         * VoiceFeatures
         * @description Pitch, rate and timbre of one speaker. The server never stores them.
         */
        VoiceFeatures: {
            /**
             * Pitchhz
             * @description Median fundamental frequency.
             */
            pitchHz: number;
            /**
             * Pitchspreadsemitones
             * @description Interquartile range of the pitch.
             */
            pitchSpreadSemitones: number;
            /**
             * Syllablespersecond
             * @description Null if the sample was too short to measure it.
             * @default null
             */
            syllablesPerSecond: number | null;
            /**
             * Timbre
             * @description Cepstral coefficients of the mean mel spectrum.
             */
            timbre: number[];
        };
        /** VoiceFeaturesRequest */
        VoiceFeaturesRequest: {
            /**
             * Audio
             * Format: binary
             */
            audio: string;
        };
        /** VoiceFeaturesResponse */
        VoiceFeaturesResponse: {
            voiceFeatures: components["schemas"]["VoiceFeatures"];
        };
        /** WarmupRequest */
        WarmupRequest: {
            /** Languages */
            languages: string[];
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthResponse"];
                };
            };
            /** @description Any other error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getAudio: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "audio/mpeg": string;
                };
            };
            /** @description Not found */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Any other error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    createCheckout: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CheckoutRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CheckoutBody"];
                };
            };
            /** @description Authentication error */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Validation error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Any other error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getEntitlement: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EntitlementBody"];
                };
            };
            /** @description Authentication error */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Any other error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listLanguages: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LanguagesResponse"];
                };
            };
            /** @description Any other error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    receivePayment: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PaymentEvent"];
            };
        };
        responses: {
            /** @description Successful response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Validation error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Any other error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listProducts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProductsBody"];
                };
            };
            /** @description Any other error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    retranslateText: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RetranslateRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TranslationResponse"];
                };
            };
            /** @description Authentication error */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Validation error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Any other error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    createSpeech: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SpeechRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SpeechResponse"];
                };
            };
            /** @description Authentication error */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Validation error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Any other error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    createTurn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["TurnRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TurnResponse"];
                };
            };
            /** @description Authentication error */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Payment Required */
            402: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Validation error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Any other error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    createVoiceFeatures: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["VoiceFeaturesRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VoiceFeaturesResponse"];
                };
            };
            /** @description Authentication error */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Validation error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Any other error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    warmUpLanguages: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["WarmupRequest"];
            };
        };
        responses: {
            /** @description Successful response */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": unknown;
                };
            };
            /** @description Authentication error */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Validation error */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Any other error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
}
