// Generated from server/openapi.json by scripts/generate/apiTypes.ts.

export interface paths {
    "/assistant": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Ask Assistant
         * @description Streams a Markdown answer. 402 and 429 mean that the install's daily quota is exhausted.
         */
        post: operations["ask_assistant"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assistant/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Report Answer
         * @description Mails the report to the operator. Nothing is stored.
         */
        post: operations["report_answer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/entitlement/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Verify Entitlement
         * @description Returns the purchase's current state in its store, and links it to the calling install.
         */
        post: operations["verify_entitlement"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Check Health
         * @description Returns 204 while the process is alive.
         */
        get: operations["check_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Check Readiness
         * @description Returns 503 unless PostgreSQL and Redis respond and a run worker is alive.
         */
        get: operations["check_readiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/runs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create Run
         * @description Queues a run. Returns 429 past a rate limit or when the queue is full.
         */
        post: operations["create_run"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/runs/{runId}/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Stream Run Events
         * @description Streams the run's events from the start, or after Last-Event-ID, up to `done`.
         */
        get: operations["stream_run_events"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/runs/{runId}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Cancel Run
         * @description Stops the run in any phase. Has no effect on a run that has ended.
         */
        post: operations["cancel_run"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/{key}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read Sync Changes */
        get: operations["read_sync_changes"];
        put?: never;
        post?: never;
        /** Delete Sync Copy */
        delete: operations["delete_sync_copy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/{key}/files": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Write Sync Files */
        put: operations["write_sync_files"];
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
        /** AnswerDeltaEvent */
        AnswerDeltaEvent: {
            /**
             * Event
             * @constant
             */
            event: "delta";
            data: components["schemas"]["AnswerDeltaPayload"];
        };
        /** AnswerDeltaPayload */
        AnswerDeltaPayload: {
            /** Text */
            text: string;
        };
        /** AnswerDoneEvent */
        AnswerDoneEvent: {
            /**
             * Event
             * @constant
             */
            event: "done";
            data: components["schemas"]["AnswerDonePayload"];
        };
        /** AnswerDonePayload */
        AnswerDonePayload: {
            /** Modelname */
            modelName: string;
            /**
             * Istruncated
             * @description The answer was cut off at the output limit.
             */
            isTruncated: boolean;
        };
        /** AnswerErrorEvent */
        AnswerErrorEvent: {
            /**
             * Event
             * @constant
             */
            event: "error";
            data: components["schemas"]["AnswerErrorPayload"];
        };
        /** AnswerErrorPayload */
        AnswerErrorPayload: {
            /**
             * Code
             * @constant
             */
            code: "model_failed";
            /** Message */
            message: string;
        };
        /**
         * AnswerEvent
         * @description Any number of `delta` events, then `done` or `error`. `data` is the JSON payload.
         */
        AnswerEvent: components["schemas"]["AnswerDeltaEvent"] | components["schemas"]["AnswerDoneEvent"] | components["schemas"]["AnswerErrorEvent"];
        /** AnswerReport */
        AnswerReport: {
            /**
             * Reason
             * @enum {string}
             */
            reason: "incorrect" | "offensive" | "unsafe" | "other";
            /**
             * Modelname
             * @description From the answer's `done` event. Defaults to the configured model.
             */
            modelName?: string | null;
            /**
             * Answertext
             * @description Only with the user's permission.
             */
            answerText?: string | null;
        };
        /** ChatMessage */
        ChatMessage: {
            /**
             * Role
             * @enum {string}
             */
            role: "user" | "assistant";
            /** Text */
            text: string;
            /**
             * Contextcode
             * @description Code that was attached to an earlier question.
             */
            contextCode?: string | null;
        };
        /** Diagnostic */
        Diagnostic: {
            /**
             * File
             * @description Project-relative path; empty without a source position.
             */
            file: string;
            /**
             * Line
             * @description Counts from 1; 0 without a source position.
             */
            line: number;
            /**
             * Column
             * @description Counts UTF-16 code units from 1; a tab is one column.
             */
            column: number;
            /**
             * Severity
             * @enum {string}
             */
            severity: "error" | "warning";
            /** Message */
            message: string;
            /**
             * Diagnosticcode
             * @description javac's key, such as "compiler.err.expected", or a "demitasse.err." key.
             */
            diagnosticCode: string;
            /** Suggestedjavaversion */
            suggestedJavaVersion: ("8" | "11" | "17" | "21" | "25") | null;
        };
        /** DiagnosticEvent */
        DiagnosticEvent: {
            /**
             * Event
             * @constant
             */
            event: "diagnostic";
            data: components["schemas"]["Diagnostic"];
        };
        /** DoneEvent */
        DoneEvent: {
            /**
             * Event
             * @constant
             */
            event: "done";
            data: components["schemas"]["DonePayload"];
        };
        /** DonePayload */
        DonePayload: {
            /**
             * Status
             * @enum {string}
             */
            status: "succeeded" | "compileError" | "runtimeError" | "timedOut" | "cancelled" | "failed";
            /**
             * Exitcode
             * @description Null unless the program exited by itself.
             */
            exitCode: number | null;
            /**
             * Durationms
             * @description From the start of compilation to the end of the run.
             */
            durationMs: number;
            /** Outputtruncated */
            outputTruncated: boolean;
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Code */
            code: string;
            /** Message */
            message: string;
        };
        /** OutputEvent */
        OutputEvent: {
            /**
             * Event
             * @enum {string}
             */
            event: "stdout" | "stderr";
            data: components["schemas"]["OutputPayload"];
        };
        /** OutputPayload */
        OutputPayload: {
            /** Text */
            text: string;
        };
        /** PhaseEvent */
        PhaseEvent: {
            /**
             * Event
             * @constant
             */
            event: "phase";
            data: components["schemas"]["PhasePayload"];
        };
        /** PhasePayload */
        PhasePayload: {
            /**
             * Phase
             * @enum {string}
             */
            phase: "queued" | "compiling" | "running";
        };
        /** QuestionRequest */
        QuestionRequest: {
            /**
             * Messages
             * @description Oldest first. The last one is the question.
             */
            messages: components["schemas"]["ChatMessage"][];
            /**
             * Contextcode
             * @description Code attached to the question; at most 16 KB of UTF-8.
             */
            contextCode?: string | null;
            /**
             * Javaversion
             * @default 21
             * @enum {string}
             */
            javaVersion?: "8" | "11" | "17" | "21" | "25";
            /**
             * Locale
             * @default en
             */
            locale?: string;
            /**
             * Utcoffsetminutes
             * @description Minutes that the device is ahead of UTC.
             * @default 0
             */
            utcOffsetMinutes?: number;
            /**
             * Devicequestioncount
             * @description Today's earlier questions by the app's own count, which omits lost answers.
             */
            deviceQuestionCount?: number | null;
        };
        /** RunCreated */
        RunCreated: {
            /** Runid */
            runId: string;
        };
        /**
         * RunEvent
         * @description A server-sent event: `event` is its name and `data` its JSON payload.
         */
        RunEvent: components["schemas"]["PhaseEvent"] | components["schemas"]["OutputEvent"] | components["schemas"]["DiagnosticEvent"] | components["schemas"]["DoneEvent"];
        /** RunFile */
        RunFile: {
            /** Path */
            path: string;
            /** Content */
            content: string;
        };
        /** RunRequest */
        RunRequest: {
            /**
             * Javaversion
             * @enum {string}
             */
            javaVersion: "8" | "11" | "17" | "21" | "25";
            /** Files */
            files: components["schemas"]["RunFile"][];
            /**
             * Mainfile
             * @description Path of the .java file that holds the main class.
             */
            mainFile: string;
            /**
             * Args
             * @description The arguments line, split like a POSIX shell does.
             * @default
             */
            args?: string;
            /**
             * Stdin
             * @default
             */
            stdin?: string;
        };
        /** SyncChanges */
        SyncChanges: {
            /**
             * Epoch
             * @description Null if the server holds no copy for this key.
             */
            epoch: string | null;
            /**
             * Revision
             * @description The `since` of the next request.
             */
            revision: number;
            /** Hasmore */
            hasMore: boolean;
            /** Projects */
            projects: components["schemas"]["SyncRecordChange"][];
            /** Files */
            files: components["schemas"]["SyncRecordChange"][];
        };
        /** SyncReceipt */
        SyncReceipt: {
            /**
             * Epoch
             * Format: uuid
             */
            epoch: string;
            /**
             * Previousrevision
             * @description The key's revision before this write.
             */
            previousRevision: number;
            /**
             * Revision
             * @description The new revision of both the project and the key.
             */
            revision: number;
        };
        /** SyncRecordChange */
        SyncRecordChange: {
            /** Id */
            id: string;
            /** Revision */
            revision: number;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Ciphertext
             * @description Base64.
             */
            ciphertext: string;
        };
        /** SyncRecordWrite */
        SyncRecordWrite: {
            /** Id */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Ciphertext
             * Format: base64
             */
            ciphertext: string;
        };
        /**
         * SyncWrite
         * @description One project's changes, which are stored together or not at all.
         */
        SyncWrite: {
            /**
             * Epoch
             * @description From the last response; null if no copy existed.
             */
            epoch: string | null;
            /**
             * Baserevision
             * @description The project revision being replaced; 0 if new.
             */
            baseRevision: number;
            project: components["schemas"]["SyncRecordWrite"];
            /** Files */
            files: components["schemas"]["SyncRecordWrite"][];
            /** Deletedfileids */
            deletedFileIds: string[];
        };
        /** VerificationRequest */
        VerificationRequest: {
            /**
             * Store
             * @enum {string}
             */
            store: "apple" | "google";
            /** Receipt */
            receipt: string;
        };
        /** VerifiedPurchase */
        VerifiedPurchase: {
            /**
             * Purchaseid
             * Format: uuid
             */
            purchaseId: string;
            /**
             * Plan
             * @enum {string}
             */
            plan: "monthly" | "yearly" | "lifetime";
            /**
             * Status
             * @enum {string}
             */
            status: "active" | "gracePeriod" | "pending" | "onHold" | "expired" | "revoked";
            /** Expiresat */
            expiresAt: string | null;
            /** Willrenew */
            willRenew: boolean;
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
    ask_assistant: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["QuestionRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/event-stream": components["schemas"]["AnswerEvent"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/event-stream": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    report_answer: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AnswerReport"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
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
    verify_entitlement: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerificationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VerifiedPurchase"];
                };
            };
            /** @description Error */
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
    check_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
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
    check_readiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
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
    create_run: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RunRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RunCreated"];
                };
            };
            /** @description Error */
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
    stream_run_events: {
        parameters: {
            query?: never;
            header?: {
                "Last-Event-ID"?: string;
            };
            path: {
                runId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/event-stream": components["schemas"]["RunEvent"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/event-stream": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancel_run: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                runId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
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
    read_sync_changes: {
        parameters: {
            query?: {
                since?: number;
                /** @description The epoch that `since` belongs to. */
                epoch?: string | null;
            };
            header?: never;
            path: {
                key: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SyncChanges"];
                };
            };
            /** @description Error */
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
    delete_sync_copy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                key: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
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
    write_sync_files: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                key: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SyncWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SyncReceipt"];
                };
            };
            /** @description Error */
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
}
