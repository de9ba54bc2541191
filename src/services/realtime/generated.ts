export type paths = Record<string, never>;
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** @enum {string} */
        Language: "en" | "zh";
        /** @enum {string} */
        ApprovalFieldType: "text" | "number" | "date" | "time" | "money" | "choice" | "attachment";
        /** @enum {string} */
        CheckInKind: "in" | "out";
        /**
         * @description `missing` is a workday without any check-in, and `incomplete` one with only an In or an Out.
         * @enum {string}
         */
        AttendanceFlag: "missing" | "outside" | "incomplete" | "late" | "early" | "unverified" | "field" | "leave" | "normal";
        /** @enum {string} */
        AuditCategory: "organization" | "membership" | "approvals" | "attendance" | "payroll" | "website" | "export";
        /** @enum {string} */
        DevicePlatform: "ios" | "android" | "other";
        /** @enum {string} */
        ReactionType: "like" | "love" | "smile" | "sad" | "done" | "question";
        ImportedContact: {
            name: string;
            company?: string | null;
            phone?: string | null;
            email?: string | null;
        };
        /** @enum {string} */
        CustomerNoteKind: "call" | "visit" | "message" | "email" | "other";
        /** @enum {string} */
        EmploymentType: "full" | "part" | "intern";
        /** @enum {string} */
        EmployeeStatus: "active" | "probation" | "left";
        /** @enum {string} */
        EquipmentStatus: "available" | "issued" | "repair" | "retired";
        /** @enum {string} */
        RecurrenceFrequency: "daily" | "weekly" | "monthly";
        /** @enum {string} */
        ImportKind: "roster" | "salarySlips" | "customers";
        /** @enum {string} */
        ImportEncoding: "utf-8" | "windows-1252" | "gb18030" | "big5" | "shift_jis" | "euc-kr" | "windows-1250" | "windows-1251" | "macintosh" | "utf-16le" | "utf-16be";
        /** @enum {string} */
        ImportColumnTarget: "name" | "email" | "phone" | "department" | "position" | "hireDate" | "employmentType" | "status" | "month" | "gross" | "deductions" | "net" | "memberId" | "company" | "tags" | "owner" | "customerId" | "ignored";
        /** @enum {string} */
        ImportOutcome: "added" | "updated" | "skipped" | "invalid";
        /** @enum {string} */
        Role: "admin" | "editor" | "member";
        /** @enum {string} */
        NotificationCategory: "messages" | "tasks" | "approvals" | "news" | "circles" | "attendance" | "wallet" | "schedule" | "organization" | "community";
        /** @enum {string} */
        OrgType: "company" | "association" | "school" | "family";
        SalaryItem: {
            label: string;
            amountCents: number;
        };
        /** @enum {string} */
        CandidateStage: "applied" | "screening" | "interview" | "offer" | "hired" | "rejected";
        /** @enum {string} */
        RedPacketMode: "random" | "even";
        /** @enum {string} */
        SearchType: "members" | "messages" | "tasks" | "approvals" | "articles" | "posts" | "files" | "customers" | "events" | "notes";
        /** @enum {string} */
        TaskStatus: "open" | "done" | "cancelled";
        /** @enum {string} */
        LedgerDirection: "in" | "out";
        /** @enum {string} */
        LedgerEntryState: "pending" | "confirmed" | "declined" | "cancelled";
        MessageAcknowledgement: {
            /** Format: uuid */
            id: string;
            /** @constant */
            status: "sent";
            /** @description Set for a repeated `clientId`, which causes no `message:new`. */
            message?: components["schemas"]["Message"];
        };
        Message: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            /** Format: uuid */
            conversationId: string;
            /** Format: uuid */
            senderId: string;
            sender: components["schemas"]["UserSummary"];
            clientId: string;
            sequenceNumber: number;
            revision: number;
            kind: components["schemas"]["MessageKind"];
            text: string;
            attachment: components["schemas"]["Attachment"] | null;
            card: components["schemas"]["MessageCard"] | null;
            quoteId: string | null;
            quote: components["schemas"]["Quote"] | null;
            mentions: components["schemas"]["UserSummary"][];
            reactions: components["schemas"]["Reaction"][];
            /** Format: date-time */
            sentAt: string;
            editedAt: string | null;
            isRecalled: boolean;
            /**
             * @description The server sets `sent`.
             * @enum {string}
             */
            status: "pending" | "sent" | "failed";
        };
        UserSummary: {
            /** Format: uuid */
            id: string;
            displayName: string;
            avatarUrl: string | null;
        };
        /** @enum {string} */
        MessageKind: "text" | "image" | "file" | "notice" | "note" | "red_packet";
        Attachment: {
            /** Format: uuid */
            id: string;
            url: string;
            name: string;
            mime: string;
            size: number;
            /** @description Set for an image with `{url}/thumbnail`. */
            width: number | null;
            height: number | null;
            /** @description An image whose metadata has been removed. */
            isPhoto: boolean;
        };
        MessageCard: components["schemas"]["NoticeCard"] | {
            /** @constant */
            kind: "note";
            title: string;
        } | {
            /** @constant */
            kind: "red_packet";
            /** Format: uuid */
            redPacketId: string;
        };
        NoticeCard: {
            /** @constant */
            kind: "notice";
            /** @enum {string} */
            action: "created" | "renamed" | "added" | "removed" | "left";
            /** @description Members affected. `mentions` has the first few. */
            memberCount: number;
        };
        Quote: {
            sequenceNumber: number;
            sender: components["schemas"]["UserSummary"];
            kind: components["schemas"]["MessageKind"];
            text: string;
            attachment: components["schemas"]["Attachment"] | null;
            isRecalled: boolean;
        };
        Reaction: {
            type: components["schemas"]["ReactionType"];
            userIds: string[];
        };
        SocketFailure: {
            /** @constant */
            status: "failed";
            error: components["schemas"]["Problem"];
        };
        Problem: {
            status: number;
            code: string;
            detail: string;
            errors?: components["schemas"]["FieldError"][];
            retryAfterSeconds?: number;
            /** @description Values for the message that a client shows for `code`. */
            params?: {
                [key: string]: string | number;
            };
        };
        FieldError: {
            field: string;
            code: string;
            detail: string;
        };
        ReadMark: {
            /** Format: uuid */
            conversationId: string;
            sequenceNumber: number;
            /** Format: uuid */
            orgId: string;
            /** Format: uuid */
            userId: string;
        };
        TypingEvent: {
            /** Format: uuid */
            conversationId: string;
            user: components["schemas"]["UserSummary"];
        };
        ResourceChange: {
            /** @description Null for a record that belongs to no org. */
            orgId: string | null;
            /** @description One of the tags of this document. */
            resource: string;
            /** Format: uuid */
            id: string;
        };
        ImportProgress: {
            /** Format: uuid */
            fileId: string;
            savedCount: number;
            totalCount: number;
        };
        User: {
            /** Format: uuid */
            id: string;
            displayName: string;
            avatarUrl: string | null;
            email: string | null;
            phone: string | null;
            language: components["schemas"]["Language"];
            /** Format: date-time */
            createdAt: string;
        };
        AccountDeletionPlan: {
            orgsToTransfer: {
                /** Format: uuid */
                id: string;
                name: string;
                type: components["schemas"]["OrgType"];
                logoUrl: string | null;
            }[];
            orgsToDelete: {
                /** Format: uuid */
                id: string;
                name: string;
                type: components["schemas"]["OrgType"];
                logoUrl: string | null;
            }[];
        };
        ApprovalTemplate: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            name: string;
            fields: components["schemas"]["ApprovalField"][];
            kind: components["schemas"]["ApprovalTemplateKind"] | null;
            approverChain: ("department_head" | string)[];
            /** @description One per step. Null stands for the requester’s department head. */
            approvers: (components["schemas"]["UserSummary"] | null)[];
            isArchived: boolean;
            /** @description Deleting a used template archives it. */
            isUsed: boolean;
        };
        ApprovalField: {
            key: string;
            label: string;
            type: components["schemas"]["ApprovalFieldType"];
            isRequired: boolean;
            options: string[];
            /** @description By option. Without it an option is its own label. */
            optionLabels?: {
                [key: string]: string;
            };
        };
        /**
         * @description Identifies a built-in template, which keeps its fields and is never deleted.
         * @enum {string}
         */
        ApprovalTemplateKind: "leave" | "correction";
        ApprovalTemplateDetail: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            name: string;
            fields: components["schemas"]["ApprovalField"][];
            kind: components["schemas"]["ApprovalTemplateKind"] | null;
            approverChain: ("department_head" | string)[];
            /** @description One per step. Null stands for the requester’s department head. */
            approvers: (components["schemas"]["UserSummary"] | null)[];
            isArchived: boolean;
            /** @description Deleting a used template archives it. */
            isUsed: boolean;
            /** @description The chain of a request that the caller submits now. */
            resolvedApprovers: components["schemas"]["UserSummary"][];
        };
        ApprovalRequest: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            /** Format: uuid */
            templateId: string;
            templateName: string;
            templateKind: components["schemas"]["ApprovalTemplateKind"] | null;
            /** Format: uuid */
            requesterId: string;
            requester: components["schemas"]["UserSummary"];
            requesterPosition: string | null;
            fields: components["schemas"]["ApprovalField"][];
            values: {
                [key: string]: string | number | components["schemas"]["Attachment"][];
            };
            approverChain: string[];
            approvers: components["schemas"]["UserSummary"][];
            step: number;
            /** @enum {string} */
            state: "pending" | "approved" | "rejected" | "withdrawn";
            history: components["schemas"]["ApprovalHistoryEntry"][];
            hasPayment: boolean;
            /** @description Only for the payer and the requester. */
            payment: components["schemas"]["ApprovalPayment"] | null;
            /** Format: date-time */
            createdAt: string;
            canDecide: boolean;
            canWithdraw: boolean;
            canReassign: boolean;
            canResubmit: boolean;
            canRevoke: boolean;
            canPay: boolean;
        };
        ApprovalHistoryEntry: {
            /** Format: uuid */
            userId: string;
            user: components["schemas"]["UserSummary"];
            /**
             * @description `escalate` means that `user` left the org while it was their turn.
             * @enum {string}
             */
            action: "approve" | "reject" | "withdraw" | "reassign" | "escalate" | "revoke";
            comment: string;
            newApprover: components["schemas"]["UserSummary"] | null;
            /** Format: date-time */
            at: string;
        };
        ApprovalPayment: {
            payer: components["schemas"]["UserSummary"];
            amountCents: number;
            /** @enum {string} */
            state: "pending" | "confirmed";
            /** Format: date-time */
            at: string;
        };
        LedgerEntry: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            /** Format: uuid */
            userId: string;
            /** @enum {string} */
            kind: "collect" | "pay" | "packet_sent" | "packet_claimed" | "packet_refund" | "salary";
            direction: components["schemas"]["LedgerDirection"];
            amountCents: number;
            counterpartyId: string | null;
            counterparty: components["schemas"]["UserSummary"] | null;
            memo: string;
            /** Format: date-time */
            at: string;
            state: components["schemas"]["LedgerEntryState"];
            closedAt: string | null;
            /** @description On both entries of a payment or request: the initiator’s entry id. */
            transferId: string | null;
            collectionId: string | null;
            redPacketId: string | null;
            salaryMonth: string | null;
            isAdjustment: boolean;
            canDecide: boolean;
            canCancel: boolean;
        };
        ArticleSummary: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            title: string;
            excerpt: string;
            coverUrl: string | null;
            /** Format: uuid */
            authorId: string;
            author: components["schemas"]["UserSummary"];
            /** @description Null for a draft. */
            publishedAt: string | null;
            isPinned: boolean;
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
        };
        Article: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            title: string;
            excerpt: string;
            coverUrl: string | null;
            /** Format: uuid */
            authorId: string;
            author: components["schemas"]["UserSummary"];
            /** @description Null for a draft. */
            publishedAt: string | null;
            isPinned: boolean;
            /** Format: date-time */
            updatedAt: string;
            canEdit: boolean;
            bodyMarkdown: string;
        };
        AttendanceRule: {
            lat: number;
            lng: number;
            name: string;
            startTime: string;
            /** @description On the next day when it is before `startTime`. */
            endTime: string;
            radiusM: number;
            /** @description ISO weekday numbers: Monday is 1. */
            workingWeekdays: number[];
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            isDefault: boolean;
            /** @description Ignored for the default rule. Any other needs at least one. */
            departmentIds: string[];
        };
        CalendarException: {
            /** Format: date */
            date: string;
            /** @enum {string} */
            type: "holiday" | "workday";
            name: string;
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
        };
        CheckInStatus: {
            /** @description The current shift, then later ones for offline use. Empty without a rule. */
            shifts: components["schemas"]["UpcomingShift"][];
            /** @description Those of the current shift. */
            checkIns: components["schemas"]["CheckIn"][];
        };
        UpcomingShift: {
            /** Format: date */
            date: string;
            rule: components["schemas"]["AttendanceRuleTerms"];
            isWorkday: boolean;
            leavePortion: components["schemas"]["LeavePortion"] | null;
            dueTimes: {
                in: components["schemas"]["DueTime"];
                out: components["schemas"]["DueTime"];
            };
            /**
             * Format: date-time
             * @description Later check-ins belong to the next shift.
             */
            closesAt: string;
        };
        AttendanceRuleTerms: {
            lat: number;
            lng: number;
            name: string;
            startTime: string;
            /** @description On the next day when it is before `startTime`. */
            endTime: string;
            radiusM: number;
            /** @description ISO weekday numbers: Monday is 1. */
            workingWeekdays: number[];
            /** Format: uuid */
            id: string;
        };
        /** @enum {string} */
        LeavePortion: "full" | "morning" | "afternoon";
        DueTime: {
            /** Format: date-time */
            at: string;
            /** @description `HH:mm:ss` in the org’s time zone. */
            localTime: string;
        };
        CheckIn: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            /** Format: uuid */
            userId: string;
            /** Format: date */
            workDate: string;
            kind: components["schemas"]["CheckInKind"];
            /**
             * Format: date-time
             * @description The captured time if `isOffline`.
             */
            at: string;
            /** @description `HH:mm:ss` in the org’s time zone. */
            localTime: string;
            /** Format: date-time */
            receivedAt: string;
            /** @description Null on a full day’s leave. */
            dueAt: string | null;
            lat: number | null;
            lng: number | null;
            accuracyM: number | null;
            distanceM: number | null;
            radiusM: number;
            field: boolean;
            note: string | null;
            result: components["schemas"]["CheckInResult"];
            isOffline: boolean;
            isMocked: boolean;
            isUnverified: boolean;
            isSuperseded: boolean;
            acceptedBy: components["schemas"]["UserSummary"] | null;
            /** @description Set for an approved correction, which has no position. */
            requestId: string | null;
            canAccept: boolean;
        };
        /** @enum {string} */
        CheckInResult: "normal" | "late" | "early" | "outside";
        AttendanceMonth: {
            /** @description Omits dates on which the member had no rule. */
            days: components["schemas"]["AttendanceDay"][];
            totals: components["schemas"]["AttendanceTotals"];
            /** @description Set if the caller may request leave. */
            leaveTemplateId: string | null;
        };
        AttendanceDay: {
            /** Format: date */
            date: string;
            isWorkday: boolean;
            leavePortion: components["schemas"]["LeavePortion"] | null;
            /** @description The most severe first. */
            flags: components["schemas"]["AttendanceFlag"][];
            missingKinds: components["schemas"]["CheckInKind"][];
            workedMinutes: number;
        };
        AttendanceTotals: {
            dayCounts: components["schemas"]["AttendanceCounts"];
            /** @description A half day counts as 0.5. */
            leaveDays: number;
            workedMinutes: number;
        };
        AttendanceCounts: {
            missing: number;
            outside: number;
            incomplete: number;
            late: number;
            early: number;
            unverified: number;
            field: number;
            leave: number;
            normal: number;
        };
        AttendanceDayDetail: {
            /** Format: date */
            date: string;
            isWorkday: boolean;
            leavePortion: components["schemas"]["LeavePortion"] | null;
            /** @description The most severe first. */
            flags: components["schemas"]["AttendanceFlag"][];
            missingKinds: components["schemas"]["CheckInKind"][];
            workedMinutes: number;
            user: components["schemas"]["UserSummary"];
            rule: components["schemas"]["AttendanceRuleTerms"] | null;
            calendarException: components["schemas"]["CalendarException"] | null;
            checkIns: components["schemas"]["CheckIn"][];
            requests: components["schemas"]["ApprovalRequest"][];
            /** @description Set for the caller’s own day if it has a problem. */
            suggestedCorrection: {
                /** Format: uuid */
                templateId: string;
                values: {
                    /** Format: date */
                    date: string;
                    kind: components["schemas"]["CheckInKind"];
                    time: string;
                };
            } | null;
        };
        DailyAttendanceRow: {
            /** Format: date */
            date: string;
            isWorkday: boolean;
            leavePortion: components["schemas"]["LeavePortion"] | null;
            /** @description The most severe first. */
            flags: components["schemas"]["AttendanceFlag"][];
            missingKinds: components["schemas"]["CheckInKind"][];
            workedMinutes: number;
            /**
             * Format: uuid
             * @description The id of `user`.
             */
            id: string;
            user: components["schemas"]["UserSummary"];
            departmentName: string | null;
            /** @enum {string} */
            section: "attention" | "field" | "leave" | "normal" | "expected";
            checkIns: components["schemas"]["CheckIn"][];
        };
        MonthlyAttendanceRow: {
            dayCounts: components["schemas"]["AttendanceCounts"];
            /** @description A half day counts as 0.5. */
            leaveDays: number;
            workedMinutes: number;
            /**
             * Format: uuid
             * @description The id of `user`.
             */
            id: string;
            user: components["schemas"]["UserSummary"];
            departmentName: string | null;
        };
        AuditEntry: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            actorId: string;
            actor: components["schemas"]["UserSummary"];
            category: components["schemas"]["AuditCategory"];
            action: string;
            recordId: string | null;
            summary: components["schemas"]["LocalizedText"];
            /** Format: date-time */
            createdAt: string;
        };
        LocalizedText: {
            en: string;
            zh: string;
        };
        SignInMethods: {
            email: boolean;
            phone: boolean;
        };
        Session: {
            token: string;
            user: components["schemas"]["User"];
        };
        Conversation: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            /** @enum {string} */
            kind: "direct" | "group";
            title: string | null;
            memberIds: string[];
            /** @description Up to 3 other participants. */
            peers: components["schemas"]["UserSummary"][];
            managerId: string | null;
            lastMessage: components["schemas"]["Message"] | null;
            /** Format: date-time */
            lastMessageAt: string;
            lastText: string;
            /** @description The first message the caller may read. */
            firstSequenceNumber: number;
            lastSequenceNumber: number;
            lastReadSequenceNumber: number;
            revision: number;
            unreadCount: number;
            unreadMentionCount: number;
            isPinned: boolean;
            isMuted: boolean;
            canManage: boolean;
            canSend: boolean;
        };
        /** @description The two counters are read before the items. */
        MessagePage: {
            items: components["schemas"]["Message"][];
            nextCursor: string | null;
            revision: number;
            lastSequenceNumber: number;
        };
        CirclePost: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            authorId: string;
            author: components["schemas"]["UserSummary"];
            text: string;
            /** Format: date-time */
            createdAt: string;
            canEdit: boolean;
            canDelete: boolean;
            /** Format: uuid */
            orgId: string;
            imageUrls: string[];
            likeIds: string[];
            commentCount: number;
            /** @description The last few, oldest first. */
            recentComments: components["schemas"]["CircleComment"][];
            /** @description By the caller. For an admin, by anyone. */
            isReported: boolean;
        };
        CircleComment: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            authorId: string;
            author: components["schemas"]["UserSummary"];
            text: string;
            /** Format: date-time */
            createdAt: string;
            canEdit: boolean;
            canDelete: boolean;
            /** Format: uuid */
            postId: string;
        };
        CommunityBoard: {
            /** @description The caller’s read mark. */
            lastReadAt: string | null;
            /** @description Posts created after `lastReadAt`. */
            newPostCount: number;
            unreviewedPostCount: number;
        };
        CommunityPost: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            authorName: string;
            text: string;
            hidden: boolean;
            /** @description Implies `hidden`. Any update clears it. */
            awaitsReview: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        Customer: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            name: string;
            company: string | null;
            /** @description E.164, with `;ext=` before an extension, or text that could not be parsed. */
            phone: string | null;
            email: string | null;
            tags: string[];
            /** Format: uuid */
            ownerId: string;
            owner: components["schemas"]["UserSummary"];
            /** @description The 3 newest entries of the contact log. */
            notes: components["schemas"]["CustomerNote"][];
            canEdit: boolean;
        };
        CustomerNote: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            customerId: string;
            kind: components["schemas"]["CustomerNoteKind"];
            text: string;
            /** Format: date-time */
            at: string;
            /** Format: uuid */
            userId: string;
            user: components["schemas"]["UserSummary"];
            canEdit: boolean;
            canDelete: boolean;
        };
        ContactImportResult: {
            addedCount: number;
            skippedCount: number;
        };
        CustomerBook: {
            /**
             * @description The customers that the caller can read. Adding one requires `all`.
             * @enum {string}
             */
            scope: "all" | "own" | "none";
            customerCount: number;
        };
        CustomerBookAccess: {
            isLimited: boolean;
            members: components["schemas"]["UserSummary"][];
        };
        Department: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            name: string;
            parentId: string | null;
            headId: string | null;
            head: components["schemas"]["UserSummary"] | null;
            /** @description Active members, excluding sub-departments. */
            directMemberCount: number;
        };
        Device: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            userId: string;
            name: string;
            platform: components["schemas"]["DevicePlatform"];
            /** Format: date-time */
            lastSeenAt: string;
            isCurrent: boolean;
        };
        TrainingRecord: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            /** Format: uuid */
            userId: string;
            user: components["schemas"]["UserSummary"];
            title: string;
            /** Format: date */
            date: string;
            hours: number;
        };
        PerformanceRecord: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            /** Format: uuid */
            userId: string;
            user: components["schemas"]["UserSummary"];
            period: string;
            score: number;
            comment: string;
            /** Format: date-time */
            createdAt: string;
        };
        Employee: {
            /** Format: uuid */
            id: string;
            displayName: string;
            avatarUrl: string | null;
            /** Format: uuid */
            orgId: string;
            /**
             * Format: uuid
             * @description Equal to `id`.
             */
            userId: string;
            email: string | null;
            phone: string | null;
            role: components["schemas"]["Role"];
            departmentId: string | null;
            departmentName: string | null;
            position: string | null;
            status: components["schemas"]["EmployeeStatus"];
            /** Format: date-time */
            joinedAt: string;
            leftAt: string | null;
            /** @description The caller may set the department and position. */
            canEdit: boolean;
            /** @description The caller may set the role, remove or reinstate. */
            canChangeAccess: boolean;
            /**
             * Format: uuid
             * @description Equal to `id`.
             */
            membershipId: string;
            /** Format: date */
            hireDate: string;
            employmentType: components["schemas"]["EmploymentType"];
        };
        Headcount: {
            totalCount: number;
            probationCount: number;
            countByType: {
                full: number;
                part: number;
                intern: number;
            };
        };
        EquipmentItem: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            name: string;
            tagNumber: string | null;
            category: string | null;
            photoUrl: string | null;
            status: components["schemas"]["EquipmentStatus"];
            holderId: string | null;
            holder: components["schemas"]["UserSummary"] | null;
            canEdit: boolean;
        };
        EquipmentEvent: {
            /** Format: uuid */
            id: string;
            status: components["schemas"]["EquipmentStatus"];
            holder: components["schemas"]["UserSummary"] | null;
            actor: components["schemas"]["UserSummary"];
            /** Format: date-time */
            at: string;
        };
        CalendarEvent: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            title: string;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            allDay: {
                /** Format: date */
                startDate: string;
                /** Format: date */
                endDate: string;
            } | null;
            roomName: string | null;
            location: string | null;
            remindMinutes: number | null;
            recurrence: {
                /**
                 * Format: uuid
                 * @description The id of a later occurrence is the UUIDv5 of its index in this namespace.
                 */
                seriesId: string;
                frequency: components["schemas"]["RecurrenceFrequency"];
                /**
                 * Format: date
                 * @description The last date on which an occurrence may start.
                 */
                until: string;
            } | null;
            occurrenceIndex: number;
            ownResponse: components["schemas"]["EventResponse"];
            /** Format: uuid */
            ownerId: string;
            owner: components["schemas"]["UserSummary"];
            timeZone: string;
            roomId: string | null;
            /** @description Never includes the owner. */
            attendeeIds: string[];
            attendees: {
                user: components["schemas"]["UserSummary"];
                response: components["schemas"]["EventResponse"];
            }[];
            canEdit: boolean;
        };
        /** @enum {string} */
        EventResponse: "pending" | "accepted" | "declined";
        FileMatch: {
            name: components["schemas"]["Excerpt"];
            text: components["schemas"]["Excerpt"] | null;
            parentPath: components["schemas"]["PathSegment"][];
        };
        /** @description Consecutive segments of plain text around a match. */
        Excerpt: {
            text: string;
            isMatch: boolean;
        }[];
        PathSegment: {
            /** Format: uuid */
            id: string;
            name: string;
        };
        FileItem: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            parentId: string | null;
            name: string;
            isFolder: boolean;
            url: string | null;
            mime: string | null;
            size: number;
            attachment: components["schemas"]["Attachment"] | null;
            childCount: number;
            version: number;
            /** Format: uuid */
            updatedBy: string;
            lastEditor: components["schemas"]["UserSummary"];
            /** Format: date-time */
            updatedAt: string;
        };
        FileItemDetail: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            parentId: string | null;
            name: string;
            isFolder: boolean;
            url: string | null;
            mime: string | null;
            size: number;
            attachment: components["schemas"]["Attachment"] | null;
            childCount: number;
            version: number;
            /** Format: uuid */
            updatedBy: string;
            lastEditor: components["schemas"]["UserSummary"];
            /** Format: date-time */
            updatedAt: string;
            /** @description Set for text and Markdown. */
            content: components["schemas"]["TextContent"] | null;
            /** @description Set while the current version is a save of the caller over this unseen one. */
            replacedVersion: components["schemas"]["FileVersion"] | null;
        };
        TextContent: {
            /** @enum {string} */
            status: "editable" | "too_large" | "not_utf8";
            /** @description The first 1 MB when too large; empty when not UTF-8. */
            text: string;
        };
        FileVersion: {
            /** Format: uuid */
            id: string;
            version: number;
            attachment: components["schemas"]["Attachment"];
            author: components["schemas"]["UserSummary"];
            restoredVersion: number | null;
            /** Format: date-time */
            createdAt: string;
        };
        TrashedFileItem: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            parentId: string | null;
            name: string;
            isFolder: boolean;
            url: string | null;
            mime: string | null;
            size: number;
            attachment: components["schemas"]["Attachment"] | null;
            childCount: number;
            version: number;
            /** Format: uuid */
            updatedBy: string;
            lastEditor: components["schemas"]["UserSummary"];
            /** Format: date-time */
            updatedAt: string;
            deletedBy: components["schemas"]["UserSummary"];
            /** Format: date-time */
            deletedAt: string;
        };
        FileVersionDetail: {
            /** Format: uuid */
            id: string;
            version: number;
            attachment: components["schemas"]["Attachment"];
            author: components["schemas"]["UserSummary"];
            restoredVersion: number | null;
            /** Format: date-time */
            createdAt: string;
            content: components["schemas"]["TextContent"] | null;
        };
        ImportLayout: {
            /** @enum {string} */
            format: "csv" | "xlsx";
            sheetNames: string[];
            sheetIndex: number;
            headerRowNumber: number;
            leadingRows: {
                rowNumber: number;
                text: string;
            }[];
            rowCount: number;
            columns: components["schemas"]["ImportColumn"][];
            fields: components["schemas"]["ImportField"][];
            /** @description A mapping needs one field of each group. */
            requiredFields: components["schemas"]["ImportField"][][];
        };
        ImportColumn: {
            letter: string;
            header: string;
            examples: string[];
            target: components["schemas"]["ImportColumnTarget"];
        };
        /** @enum {string} */
        ImportField: "name" | "email" | "phone" | "department" | "position" | "hireDate" | "employmentType" | "status" | "month" | "gross" | "deductions" | "net" | "memberId" | "company" | "tags" | "owner" | "customerId";
        ImportPreview: {
            items: components["schemas"]["ImportRow"][];
            nextCursor: string | null;
            /** @description While set, the preview is empty. Repeat the request with an answer. */
            question: components["schemas"]["ImportQuestion"] | null;
            counts: components["schemas"]["ImportCounts"];
            newDepartmentCount: number;
            /** @description Identifies the additions and updates. */
            digest: string;
        };
        ImportRow: {
            rowNumber: number;
            outcome: components["schemas"]["ImportOutcome"];
            title: string;
            /** @description The email address or phone number of the matched member. */
            identifier?: string | null;
            changes: components["schemas"]["ImportChange"][];
            reason?: {
                code: components["schemas"]["ImportReasonCode"];
                field?: components["schemas"]["ImportField"];
                cell?: components["schemas"]["ImportCell"];
                otherRowNumber?: number;
            };
        };
        ImportChange: {
            field: components["schemas"]["ImportField"];
            previousValue: string | number | null;
            value: string | number;
        };
        /** @enum {string} */
        ImportReasonCode: "unchanged" | "not_data" | "former_member" | "marked_as_left" | "slip_published" | "required" | "too_long" | "extra_cells" | "formula_error" | "text_damaged" | "duplicate" | "email_invalid" | "phone_invalid" | "date_invalid" | "month_invalid" | "date_unformatted" | "amount_invalid" | "amount_too_precise" | "amount_too_large" | "employment_type_invalid" | "status_invalid" | "tags_invalid" | "identifier_required" | "identifier_conflict" | "member_not_found" | "member_ambiguous" | "department_ambiguous" | "department_too_deep" | "deductions_exceed_gross" | "net_mismatch" | "slip_itemized" | "customer_ambiguous" | "customer_read_only" | "phone_taken" | "owner_excluded";
        ImportCell: {
            rowNumber: number;
            letter: string;
            header: string;
            text: string;
        };
        ImportQuestion: {
            field: components["schemas"]["ImportField"];
            cell: components["schemas"]["ImportCell"];
            options: {
                answer: components["schemas"]["ImportAnswers"];
                value: string | number;
            }[];
        };
        ImportAnswers: {
            /** @enum {string} */
            dateOrder?: "dayFirst" | "monthFirst" | "yearFirst";
            /** @enum {string} */
            decimalSeparator?: "point" | "comma";
        };
        ImportCounts: {
            added: number;
            updated: number;
            skipped: number;
            invalid: number;
        };
        Invitation: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            email: string | null;
            phone: string | null;
            departmentId: string | null;
            departmentName: string | null;
            position: string | null;
            employmentType: components["schemas"]["EmploymentType"];
            name: string;
            hireDate: string | null;
            isOnProbation: boolean;
        };
        OwnInvitation: {
            /** Format: uuid */
            id: string;
            departmentName: string | null;
            position: string | null;
            orgName: string;
            orgType: components["schemas"]["OrgType"];
        };
        Org: {
            /** Format: uuid */
            id: string;
            name: string;
            logoUrl: string | null;
            type: components["schemas"]["OrgType"];
            /** @description Null unless the caller is an admin. */
            inviteCode: string | null;
            /** Format: uuid */
            ownerId: string;
            timeZone: string;
            currencyCode: string;
            regionCode: string;
            /** Format: date-time */
            createdAt: string;
            role: components["schemas"]["Role"];
            /** @description In a muted conversation only mentions count. */
            unreadCount: number;
        };
        Member: {
            /** Format: uuid */
            id: string;
            displayName: string;
            avatarUrl: string | null;
            /** Format: uuid */
            orgId: string;
            /**
             * Format: uuid
             * @description Equal to `id`.
             */
            userId: string;
            email: string | null;
            phone: string | null;
            role: components["schemas"]["Role"];
            departmentId: string | null;
            departmentName: string | null;
            position: string | null;
            /** @enum {string} */
            status: "active" | "left";
            /** Format: date-time */
            joinedAt: string;
            leftAt: string | null;
            /** @description The caller may set the department and position. */
            canEdit: boolean;
            /** @description The caller may set the role, remove or reinstate. */
            canChangeAccess: boolean;
        };
        Holding: {
            /** @enum {string} */
            kind: "tasks" | "approvalSteps" | "approvalTemplates" | "customers" | "departments" | "groups" | "events" | "equipment";
            count: number;
            /** @description Some of the records. Empty for private ones. */
            names: string[];
        };
        Note: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            userId: string;
            title: string;
            body: string;
            tags: string[];
            version: number;
            /** @description Holds text that a concurrent edit overwrote. Saving clears it. */
            isConflictCopy: boolean;
            /** Format: date-time */
            updatedAt: string;
        };
        Notification: {
            /** Format: uuid */
            orgId: string;
            category: components["schemas"]["NotificationCategory"];
            title: components["schemas"]["LocalizedText"];
            body: components["schemas"]["LocalizedText"];
            /** @description The app path of the record, under `/orgs/{orgId}/`. */
            link: string;
            /** Format: uuid */
            id: string;
            orgName: string;
            isRead: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        NotificationSettings: {
            mutedCategories: components["schemas"]["NotificationCategory"][];
            hasQuietHours: boolean;
            quietStartTime: string;
            quietEndTime: string;
            showsMessageText: boolean;
        };
        LocaleOptions: {
            timeZones: string[];
            currencies: components["schemas"]["NamedCode"][];
            regions: components["schemas"]["NamedCode"][];
        };
        NamedCode: {
            code: string;
            name: string;
        };
        SalarySlip: {
            grossCents: number;
            deductionsCents: number;
            /** @description Empty, or sums to `grossCents`. */
            grossItems: components["schemas"]["SalaryItemOutput"][];
            /** @description Empty, or sums to `deductionsCents`. */
            deductionItems: components["schemas"]["SalaryItemOutput"][];
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            /** Format: uuid */
            userId: string;
            user: components["schemas"]["UserSummary"];
            month: string;
            netCents: number;
            publishedAt: string | null;
            correctedAt: string | null;
        };
        PayrollMonth: {
            month: string;
            slipCount: number;
            draftCount: number;
            grossCents: number;
            deductionsCents: number;
            netCents: number;
            /** @description The latest earlier month that has slips, which a copy reads. */
            previousMonth: string | null;
        };
        PayrollSlip: {
            grossCents: number;
            deductionsCents: number;
            /** @description Empty, or sums to `grossCents`. */
            grossItems: components["schemas"]["SalaryItemOutput"][];
            /** @description Empty, or sums to `deductionsCents`. */
            deductionItems: components["schemas"]["SalaryItemOutput"][];
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            /** Format: uuid */
            userId: string;
            user: components["schemas"]["UserSummary"];
            month: string;
            netCents: number;
            publishedAt: string | null;
            correctedAt: string | null;
            hasOwnerLeft: boolean;
        };
        JobOpening: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            title: string;
            headcount: number;
            open: boolean;
            candidateCount: number;
            hiredCount: number;
            /** Format: date-time */
            createdAt: string;
        };
        Candidate: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            /** Format: uuid */
            openingId: string;
            name: string;
            phone: string | null;
            resumeUrl: string | null;
            resume: components["schemas"]["Attachment"] | null;
            stage: components["schemas"]["CandidateStage"];
            rating: number | null;
            notes: string;
            /** Format: date-time */
            stageChangedAt: string;
            /** Format: date-time */
            createdAt: string;
        };
        RedPacket: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            /** Format: uuid */
            conversationId: string;
            conversationTitle: string | null;
            /** Format: uuid */
            senderId: string;
            sender: components["schemas"]["UserSummary"];
            totalCents: number;
            count: number;
            claimedCount: number;
            mode: components["schemas"]["RedPacketMode"];
            greeting: string;
            /**
             * @description For the caller: `claimed` means that they have a share.
             * @enum {string}
             */
            status: "claimable" | "claimed" | "exhausted" | "expired";
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            expiresAt: string;
        };
        RedPacketDetail: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            /** Format: uuid */
            conversationId: string;
            conversationTitle: string | null;
            /** Format: uuid */
            senderId: string;
            sender: components["schemas"]["UserSummary"];
            totalCents: number;
            count: number;
            claimedCount: number;
            mode: components["schemas"]["RedPacketMode"];
            greeting: string;
            /**
             * @description For the caller: `claimed` means that they have a share.
             * @enum {string}
             */
            status: "claimable" | "claimed" | "exhausted" | "expired";
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            expiresAt: string;
            claims: components["schemas"]["RedPacketClaim"][];
            refundedCents: number;
        };
        RedPacketClaim: {
            user: components["schemas"]["UserSummary"];
            amountCents: number;
            /** Format: date-time */
            at: string;
            /** @description Among the claims so far, unless all are equal. */
            isLargest: boolean;
        };
        EventSummary: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            title: string;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            allDay: {
                /** Format: date */
                startDate: string;
                /** Format: date */
                endDate: string;
            } | null;
            roomName: string | null;
            location: string | null;
            remindMinutes: number | null;
            recurrence: {
                /**
                 * Format: uuid
                 * @description The id of a later occurrence is the UUIDv5 of its index in this namespace.
                 */
                seriesId: string;
                frequency: components["schemas"]["RecurrenceFrequency"];
                /**
                 * Format: date
                 * @description The last date on which an occurrence may start.
                 */
                until: string;
            } | null;
            occurrenceIndex: number;
            ownResponse: components["schemas"]["EventResponse"];
        };
        Room: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            name: string;
            capacity: number;
        };
        RoomBooking: {
            /** Format: uuid */
            roomId: string;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            /** @description Null unless the caller can read the event. */
            eventId: string | null;
        };
        SearchGroup: {
            items: components["schemas"]["SearchResult"][];
            nextCursor: string | null;
            type: components["schemas"]["SearchType"];
        };
        SearchResult: {
            /** Format: uuid */
            id: string;
            type: components["schemas"]["SearchType"];
            title: components["schemas"]["Excerpt"];
            text: components["schemas"]["Excerpt"];
            person: components["schemas"]["UserSummary"] | null;
            /** @description A timestamp, or the date of an all-day event. */
            at: string | null;
            link: string;
        };
        Task: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            title: string;
            description: string;
            /** Format: uuid */
            creatorId: string;
            creator: components["schemas"]["UserSummary"];
            assigneeIds: string[];
            assignees: {
                user: components["schemas"]["UserSummary"];
                completedAt: string | null;
            }[];
            /**
             * @description Whether one assignee completes the task, or each must.
             * @enum {string}
             */
            completionMode: "any" | "all";
            dueAt: string | null;
            status: components["schemas"]["TaskStatus"];
            attachments: components["schemas"]["Attachment"][];
            closedAt: string | null;
            closedBy: components["schemas"]["UserSummary"] | null;
            /** Format: date-time */
            createdAt: string;
            canEdit: boolean;
        };
        TaskComment: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            taskId: string;
            /** Format: uuid */
            authorId: string;
            author: components["schemas"]["UserSummary"];
            text: string;
            /** Format: date-time */
            createdAt: string;
            canEdit: boolean;
        };
        Wallet: {
            balanceCents: number;
            /** @description The part of the balance that is salary. */
            salaryCents: number;
        };
        MonthlyTotal: {
            month: string;
            inflowCents: number;
            outflowCents: number;
            salaryCents: number;
        };
        Collection: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            memo: string;
            requestedCents: number;
            paidCents: number;
            payerCount: number;
            paidCount: number;
            pendingCount: number;
            /** Format: date-time */
            createdAt: string;
            remindedAt: string | null;
        };
        CollectionDetail: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            memo: string;
            requestedCents: number;
            paidCents: number;
            payerCount: number;
            paidCount: number;
            pendingCount: number;
            /** Format: date-time */
            createdAt: string;
            remindedAt: string | null;
            entries: components["schemas"]["LedgerEntry"][];
        };
        Website: {
            /**
             * Format: uuid
             * @description Equal to `orgId`.
             */
            id: string;
            /** Format: uuid */
            orgId: string;
            slug: string;
            /** @description The absolute URL of the public page. */
            url: string;
            title: string;
            intro: string;
            logoUrl: string | null;
            accentColor: string;
            language: components["schemas"]["Language"];
            sections: components["schemas"]["WebsiteSection"][];
            published: boolean;
            /** @description New community posts start hidden. */
            reviewsPosts: boolean;
            /** Format: date-time */
            updatedAt: string;
        };
        WebsiteSection: {
            /** Format: uuid */
            id: string;
            heading: string;
            bodyMarkdown: string;
        };
        WebsitePreview: {
            /** @description Server-relative. It needs no bearer token. */
            path: string;
            /** Format: date-time */
            expiresAt: string;
        };
        SalaryItemOutput: {
            label: string;
            amountCents: number;
        };
        SendMessageRequest: {
            clientId: string;
            /** Format: uuid */
            conversationId: string;
            /** @default  */
            text?: string;
            attachment?: {
                url: string;
            } | null;
            quoteId?: string | null;
            mentionIds?: string[];
        };
        ReadMarkRequest: {
            /** Format: uuid */
            conversationId: string;
            sequenceNumber: number;
        };
        TypingRequest: {
            /** Format: uuid */
            conversationId: string;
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
