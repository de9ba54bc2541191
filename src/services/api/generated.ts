import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "me",
  "orgs",
  "members",
  "approval-templates",
  "approval-requests",
  "wallet",
  "attendance",
  "articles",
  "audit-entries",
  "conversations",
  "messages",
  "read-marks",
  "circle-posts",
  "community-board",
  "community-posts",
  "customers",
  "departments",
  "devices",
  "training-records",
  "performance-records",
  "employees",
  "equipment",
  "events",
  "rooms",
  "room-bookings",
  "busy-members",
  "fileItems",
  "imports",
  "salary-slips",
  "invitations",
  "own-invitations",
  "fileContents",
  "notes",
  "notifications",
  "notification-settings",
  "own-orgs",
  "recruitment",
  "red-packets",
  "search",
  "tasks",
  "task-comments",
  "website",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      setIdentifier: build.mutation<
        SetIdentifierApiResponse,
        SetIdentifierApiArg
      >({
        query: (queryArg) => ({
          url: `/me/identifier`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["me"],
      }),
      exportPersonalData: build.query<
        ExportPersonalDataApiResponse,
        ExportPersonalDataApiArg
      >({
        query: () => ({ url: `/me/export` }),
        providesTags: [],
      }),
      getAccountDeletionPlan: build.query<
        GetAccountDeletionPlanApiResponse,
        GetAccountDeletionPlanApiArg
      >({
        query: () => ({ url: `/me/deletion-plan` }),
        providesTags: ["orgs", "members"],
      }),
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/me`,
          method: "DELETE",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["me"],
      }),
      updateProfile: build.mutation<
        UpdateProfileApiResponse,
        UpdateProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["me"],
      }),
      listApprovalTemplates: build.query<
        ListApprovalTemplatesApiResponse,
        ListApprovalTemplatesApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/approval-templates`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
          },
        }),
        providesTags: ["approval-templates"],
      }),
      createApprovalTemplate: build.mutation<
        CreateApprovalTemplateApiResponse,
        CreateApprovalTemplateApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/approval-templates`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["approval-templates"],
      }),
      getApprovalTemplate: build.query<
        GetApprovalTemplateApiResponse,
        GetApprovalTemplateApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/approval-templates/${queryArg.templateId}`,
        }),
        providesTags: ["approval-templates", "members"],
      }),
      updateApprovalTemplate: build.mutation<
        UpdateApprovalTemplateApiResponse,
        UpdateApprovalTemplateApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/approval-templates/${queryArg.templateId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["approval-templates"],
      }),
      deleteApprovalTemplate: build.mutation<
        DeleteApprovalTemplateApiResponse,
        DeleteApprovalTemplateApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/approval-templates/${queryArg.templateId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["approval-templates"],
      }),
      listApprovalRequests: build.query<
        ListApprovalRequestsApiResponse,
        ListApprovalRequestsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/approval-requests`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            scope: queryArg.scope,
          },
        }),
        providesTags: ["approval-requests", "wallet"],
      }),
      submitApprovalRequest: build.mutation<
        SubmitApprovalRequestApiResponse,
        SubmitApprovalRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/approval-requests`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["approval-requests", "approval-templates"],
      }),
      getApprovalCounts: build.query<
        GetApprovalCountsApiResponse,
        GetApprovalCountsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/approval-counts`,
        }),
        providesTags: ["approval-requests"],
      }),
      getApprovalRequest: build.query<
        GetApprovalRequestApiResponse,
        GetApprovalRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/approval-requests/${queryArg.requestId}`,
        }),
        providesTags: ["approval-requests", "wallet"],
      }),
      decideApprovalRequest: build.mutation<
        DecideApprovalRequestApiResponse,
        DecideApprovalRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/approval-requests/${queryArg.requestId}/decisions`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["approval-requests"],
      }),
      withdrawApprovalRequest: build.mutation<
        WithdrawApprovalRequestApiResponse,
        WithdrawApprovalRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/approval-requests/${queryArg.requestId}/withdrawal`,
          method: "POST",
        }),
        invalidatesTags: ["approval-requests"],
      }),
      reassignApprovalRequest: build.mutation<
        ReassignApprovalRequestApiResponse,
        ReassignApprovalRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/approval-requests/${queryArg.requestId}/reassignments`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["approval-requests"],
      }),
      revokeApprovalRequest: build.mutation<
        RevokeApprovalRequestApiResponse,
        RevokeApprovalRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/approval-requests/${queryArg.requestId}/revocation`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["approval-requests", "attendance"],
      }),
      payApprovalRequest: build.mutation<
        PayApprovalRequestApiResponse,
        PayApprovalRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/approval-requests/${queryArg.requestId}/payments`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["approval-requests", "wallet"],
      }),
      listArticles: build.query<ListArticlesApiResponse, ListArticlesApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/articles`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
          },
        }),
        providesTags: ["articles"],
      }),
      createArticle: build.mutation<
        CreateArticleApiResponse,
        CreateArticleApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/articles`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["articles"],
      }),
      getArticle: build.query<GetArticleApiResponse, GetArticleApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/articles/${queryArg.articleId}`,
        }),
        providesTags: ["articles"],
      }),
      updateArticle: build.mutation<
        UpdateArticleApiResponse,
        UpdateArticleApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/articles/${queryArg.articleId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["articles"],
      }),
      deleteArticle: build.mutation<
        DeleteArticleApiResponse,
        DeleteArticleApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/articles/${queryArg.articleId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["articles"],
      }),
      listAttendanceRules: build.query<
        ListAttendanceRulesApiResponse,
        ListAttendanceRulesApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/attendance-rules`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["attendance", "members"],
      }),
      createAttendanceRule: build.mutation<
        CreateAttendanceRuleApiResponse,
        CreateAttendanceRuleApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/attendance-rules`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["attendance"],
      }),
      updateAttendanceRule: build.mutation<
        UpdateAttendanceRuleApiResponse,
        UpdateAttendanceRuleApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/attendance-rules/${queryArg.ruleId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["attendance"],
      }),
      deleteAttendanceRule: build.mutation<
        DeleteAttendanceRuleApiResponse,
        DeleteAttendanceRuleApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/attendance-rules/${queryArg.ruleId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["attendance"],
      }),
      listCalendarExceptions: build.query<
        ListCalendarExceptionsApiResponse,
        ListCalendarExceptionsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/calendar-exceptions`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["attendance"],
      }),
      createCalendarException: build.mutation<
        CreateCalendarExceptionApiResponse,
        CreateCalendarExceptionApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/calendar-exceptions`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["attendance"],
      }),
      updateCalendarException: build.mutation<
        UpdateCalendarExceptionApiResponse,
        UpdateCalendarExceptionApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/calendar-exceptions/${queryArg.exceptionId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["attendance"],
      }),
      deleteCalendarException: build.mutation<
        DeleteCalendarExceptionApiResponse,
        DeleteCalendarExceptionApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/calendar-exceptions/${queryArg.exceptionId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["attendance"],
      }),
      getOrgClock: build.query<GetOrgClockApiResponse, GetOrgClockApiArg>({
        query: (queryArg) => ({ url: `/orgs/${queryArg.orgId}/clock` }),
        providesTags: ["attendance"],
      }),
      getCheckInStatus: build.query<
        GetCheckInStatusApiResponse,
        GetCheckInStatusApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/check-in-status`,
        }),
        providesTags: ["attendance", "members", "orgs"],
      }),
      listCheckIns: build.query<ListCheckInsApiResponse, ListCheckInsApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/check-ins`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            userId: queryArg.userId,
            date: queryArg.date,
            status: queryArg.status,
          },
        }),
        providesTags: ["attendance"],
      }),
      createCheckIn: build.mutation<
        CreateCheckInApiResponse,
        CreateCheckInApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/check-ins`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["attendance"],
      }),
      acceptCheckIn: build.mutation<
        AcceptCheckInApiResponse,
        AcceptCheckInApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/check-ins/${queryArg.checkInId}/acceptance`,
          method: "POST",
        }),
        invalidatesTags: ["attendance"],
      }),
      getAttendanceMonth: build.query<
        GetAttendanceMonthApiResponse,
        GetAttendanceMonthApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/members/${queryArg.userId}/attendance-months/${queryArg.month}`,
        }),
        providesTags: ["attendance", "members"],
      }),
      getAttendanceDay: build.query<
        GetAttendanceDayApiResponse,
        GetAttendanceDayApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/members/${queryArg.userId}/attendance-days/${queryArg.date}`,
        }),
        providesTags: ["attendance", "members", "approval-requests"],
      }),
      getDailyAttendanceCounts: build.query<
        GetDailyAttendanceCountsApiResponse,
        GetDailyAttendanceCountsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/attendance-reports/daily-counts`,
          params: {
            date: queryArg.date,
            departmentId: queryArg.departmentId,
          },
        }),
        providesTags: ["attendance", "members"],
      }),
      listDailyAttendance: build.query<
        ListDailyAttendanceApiResponse,
        ListDailyAttendanceApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/attendance-reports/daily`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            date: queryArg.date,
            departmentId: queryArg.departmentId,
            flag: queryArg.flag,
          },
        }),
        providesTags: ["attendance", "members"],
      }),
      listMonthlyAttendance: build.query<
        ListMonthlyAttendanceApiResponse,
        ListMonthlyAttendanceApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/attendance-reports/monthly`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            searchText: queryArg.searchText,
            month: queryArg.month,
            departmentId: queryArg.departmentId,
          },
        }),
        providesTags: ["attendance", "members"],
      }),
      listAuditEntries: build.query<
        ListAuditEntriesApiResponse,
        ListAuditEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/audit-entries`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            category: queryArg.category,
            actorId: queryArg.actorId,
          },
        }),
        providesTags: ["audit-entries"],
      }),
      getSignInMethods: build.query<
        GetSignInMethodsApiResponse,
        GetSignInMethodsApiArg
      >({
        query: () => ({ url: `/auth/methods` }),
        providesTags: [],
      }),
      sendSignInCode: build.mutation<
        SendSignInCodeApiResponse,
        SendSignInCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/code`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      verifySignInCode: build.mutation<
        VerifySignInCodeApiResponse,
        VerifySignInCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      listConversations: build.query<
        ListConversationsApiResponse,
        ListConversationsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/conversations`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["conversations"],
      }),
      createConversation: build.mutation<
        CreateConversationApiResponse,
        CreateConversationApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/conversations`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["conversations"],
      }),
      getConversation: build.query<
        GetConversationApiResponse,
        GetConversationApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/conversations/${queryArg.conversationId}`,
        }),
        providesTags: ["conversations"],
      }),
      updateConversation: build.mutation<
        UpdateConversationApiResponse,
        UpdateConversationApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/conversations/${queryArg.conversationId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["conversations"],
      }),
      listParticipants: build.query<
        ListParticipantsApiResponse,
        ListParticipantsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/conversations/${queryArg.conversationId}/members`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            searchText: queryArg.searchText,
          },
        }),
        providesTags: ["conversations", "members"],
      }),
      addGroupMembers: build.mutation<
        AddGroupMembersApiResponse,
        AddGroupMembersApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/conversations/${queryArg.conversationId}/members`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["conversations"],
      }),
      removeGroupMember: build.mutation<
        RemoveGroupMemberApiResponse,
        RemoveGroupMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/conversations/${queryArg.conversationId}/members/${queryArg.userId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["conversations"],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/conversations/${queryArg.conversationId}/messages`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            beforeSequenceNumber: queryArg.beforeSequenceNumber,
            afterSequenceNumber: queryArg.afterSequenceNumber,
            afterRevision: queryArg.afterRevision,
          },
        }),
        providesTags: ["messages"],
      }),
      listSharedMedia: build.query<
        ListSharedMediaApiResponse,
        ListSharedMediaApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/conversations/${queryArg.conversationId}/shared-media`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            kind: queryArg.kind,
          },
        }),
        providesTags: ["messages"],
      }),
      editMessage: build.mutation<EditMessageApiResponse, EditMessageApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/conversations/${queryArg.conversationId}/messages/${queryArg.messageId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["messages"],
      }),
      recallMessage: build.mutation<
        RecallMessageApiResponse,
        RecallMessageApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/conversations/${queryArg.conversationId}/messages/${queryArg.messageId}/recall`,
          method: "POST",
        }),
        invalidatesTags: ["messages"],
      }),
      setReaction: build.mutation<SetReactionApiResponse, SetReactionApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/conversations/${queryArg.conversationId}/messages/${queryArg.messageId}/reactions/${queryArg["type"]}`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["messages"],
      }),
      listMessageReaders: build.query<
        ListMessageReadersApiResponse,
        ListMessageReadersApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/conversations/${queryArg.conversationId}/messages/${queryArg.messageId}/readers`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            searchText: queryArg.searchText,
          },
        }),
        providesTags: ["read-marks"],
      }),
      listCirclePosts: build.query<
        ListCirclePostsApiResponse,
        ListCirclePostsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/circle-posts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["circle-posts"],
      }),
      createCirclePost: build.mutation<
        CreateCirclePostApiResponse,
        CreateCirclePostApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/circle-posts`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["circle-posts"],
      }),
      getCirclePost: build.query<GetCirclePostApiResponse, GetCirclePostApiArg>(
        {
          query: (queryArg) => ({
            url: `/orgs/${queryArg.orgId}/circle-posts/${queryArg.postId}`,
          }),
          providesTags: ["circle-posts"],
        },
      ),
      updateCirclePost: build.mutation<
        UpdateCirclePostApiResponse,
        UpdateCirclePostApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/circle-posts/${queryArg.postId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["circle-posts"],
      }),
      deleteCirclePost: build.mutation<
        DeleteCirclePostApiResponse,
        DeleteCirclePostApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/circle-posts/${queryArg.postId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["circle-posts"],
      }),
      listCircleLikes: build.query<
        ListCircleLikesApiResponse,
        ListCircleLikesApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/circle-posts/${queryArg.postId}/likes`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["circle-posts"],
      }),
      setCircleLike: build.mutation<
        SetCircleLikeApiResponse,
        SetCircleLikeApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/circle-posts/${queryArg.postId}/like`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["circle-posts"],
      }),
      reportCirclePost: build.mutation<
        ReportCirclePostApiResponse,
        ReportCirclePostApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/circle-posts/${queryArg.postId}/reports`,
          method: "POST",
        }),
        invalidatesTags: ["circle-posts"],
      }),
      dismissCircleReports: build.mutation<
        DismissCircleReportsApiResponse,
        DismissCircleReportsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/circle-posts/${queryArg.postId}/reports`,
          method: "DELETE",
        }),
        invalidatesTags: ["circle-posts"],
      }),
      listCircleComments: build.query<
        ListCircleCommentsApiResponse,
        ListCircleCommentsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/circle-posts/${queryArg.postId}/comments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["circle-posts"],
      }),
      createCircleComment: build.mutation<
        CreateCircleCommentApiResponse,
        CreateCircleCommentApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/circle-posts/${queryArg.postId}/comments`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["circle-posts"],
      }),
      updateCircleComment: build.mutation<
        UpdateCircleCommentApiResponse,
        UpdateCircleCommentApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/circle-posts/${queryArg.postId}/comments/${queryArg.commentId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["circle-posts"],
      }),
      deleteCircleComment: build.mutation<
        DeleteCircleCommentApiResponse,
        DeleteCircleCommentApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/circle-posts/${queryArg.postId}/comments/${queryArg.commentId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["circle-posts"],
      }),
      getCommunityBoard: build.query<
        GetCommunityBoardApiResponse,
        GetCommunityBoardApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/community-board`,
        }),
        providesTags: ["community-board", "community-posts"],
      }),
      markCommunityBoardRead: build.mutation<
        MarkCommunityBoardReadApiResponse,
        MarkCommunityBoardReadApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/community-board/read-mark`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["community-board"],
      }),
      listCommunityPosts: build.query<
        ListCommunityPostsApiResponse,
        ListCommunityPostsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/community-posts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
          },
        }),
        providesTags: ["community-posts"],
      }),
      getCommunityPost: build.query<
        GetCommunityPostApiResponse,
        GetCommunityPostApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/community-posts/${queryArg.communityPostId}`,
        }),
        providesTags: ["community-posts"],
      }),
      updateCommunityPost: build.mutation<
        UpdateCommunityPostApiResponse,
        UpdateCommunityPostApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/community-posts/${queryArg.communityPostId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["community-posts"],
      }),
      deleteCommunityPost: build.mutation<
        DeleteCommunityPostApiResponse,
        DeleteCommunityPostApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/community-posts/${queryArg.communityPostId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["community-posts"],
      }),
      listCustomers: build.query<ListCustomersApiResponse, ListCustomersApiArg>(
        {
          query: (queryArg) => ({
            url: `/orgs/${queryArg.orgId}/customers`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              searchText: queryArg.searchText,
              tag: queryArg.tag,
              ownerId: queryArg.ownerId,
            },
          }),
          providesTags: ["customers"],
        },
      ),
      createCustomer: build.mutation<
        CreateCustomerApiResponse,
        CreateCustomerApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/customers`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["customers"],
      }),
      getCustomer: build.query<GetCustomerApiResponse, GetCustomerApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/customers/${queryArg.customerId}`,
        }),
        providesTags: ["customers"],
      }),
      updateCustomer: build.mutation<
        UpdateCustomerApiResponse,
        UpdateCustomerApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/customers/${queryArg.customerId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["customers"],
      }),
      deleteCustomer: build.mutation<
        DeleteCustomerApiResponse,
        DeleteCustomerApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/customers/${queryArg.customerId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["customers"],
      }),
      listCustomerTags: build.query<
        ListCustomerTagsApiResponse,
        ListCustomerTagsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/customer-tags`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["customers"],
      }),
      importContacts: build.mutation<
        ImportContactsApiResponse,
        ImportContactsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/contact-imports`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["customers"],
      }),
      getCustomerBook: build.query<
        GetCustomerBookApiResponse,
        GetCustomerBookApiArg
      >({
        query: (queryArg) => ({ url: `/orgs/${queryArg.orgId}/customer-book` }),
        providesTags: ["customers"],
      }),
      getCustomerBookAccess: build.query<
        GetCustomerBookAccessApiResponse,
        GetCustomerBookAccessApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/customer-book/access`,
        }),
        providesTags: ["customers"],
      }),
      setCustomerBookAccess: build.mutation<
        SetCustomerBookAccessApiResponse,
        SetCustomerBookAccessApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/customer-book/access`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["customers"],
      }),
      listCustomerNotes: build.query<
        ListCustomerNotesApiResponse,
        ListCustomerNotesApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/customers/${queryArg.customerId}/notes`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["customers"],
      }),
      createCustomerNote: build.mutation<
        CreateCustomerNoteApiResponse,
        CreateCustomerNoteApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/customers/${queryArg.customerId}/notes`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["customers"],
      }),
      updateCustomerNote: build.mutation<
        UpdateCustomerNoteApiResponse,
        UpdateCustomerNoteApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/customers/${queryArg.customerId}/notes/${queryArg.noteId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["customers"],
      }),
      deleteCustomerNote: build.mutation<
        DeleteCustomerNoteApiResponse,
        DeleteCustomerNoteApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/customers/${queryArg.customerId}/notes/${queryArg.noteId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["customers"],
      }),
      listDepartments: build.query<
        ListDepartmentsApiResponse,
        ListDepartmentsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/departments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["departments", "members"],
      }),
      createDepartment: build.mutation<
        CreateDepartmentApiResponse,
        CreateDepartmentApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/departments`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["departments", "members"],
      }),
      updateDepartment: build.mutation<
        UpdateDepartmentApiResponse,
        UpdateDepartmentApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/departments/${queryArg.departmentId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["departments", "members"],
      }),
      deleteDepartment: build.mutation<
        DeleteDepartmentApiResponse,
        DeleteDepartmentApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/departments/${queryArg.departmentId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["departments", "members"],
      }),
      listDevices: build.query<ListDevicesApiResponse, ListDevicesApiArg>({
        query: (queryArg) => ({
          url: `/me/devices`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["devices"],
      }),
      signOutOtherDevices: build.mutation<
        SignOutOtherDevicesApiResponse,
        SignOutOtherDevicesApiArg
      >({
        query: () => ({ url: `/me/devices`, method: "DELETE" }),
        invalidatesTags: ["devices"],
      }),
      signOutDevice: build.mutation<
        SignOutDeviceApiResponse,
        SignOutDeviceApiArg
      >({
        query: (queryArg) => ({
          url: `/me/devices/${queryArg.deviceId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["devices"],
      }),
      deleteSession: build.mutation<
        DeleteSessionApiResponse,
        DeleteSessionApiArg
      >({
        query: () => ({ url: `/auth/session`, method: "DELETE" }),
        invalidatesTags: [],
      }),
      listTrainingRecords: build.query<
        ListTrainingRecordsApiResponse,
        ListTrainingRecordsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/training-records`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            userId: queryArg.userId,
          },
        }),
        providesTags: ["training-records"],
      }),
      createTrainingRecord: build.mutation<
        CreateTrainingRecordApiResponse,
        CreateTrainingRecordApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/training-records`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["training-records"],
      }),
      createTrainingBatch: build.mutation<
        CreateTrainingBatchApiResponse,
        CreateTrainingBatchApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/training-batches`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["training-records"],
      }),
      updateTrainingRecord: build.mutation<
        UpdateTrainingRecordApiResponse,
        UpdateTrainingRecordApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/training-records/${queryArg.recordId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["training-records"],
      }),
      deleteTrainingRecord: build.mutation<
        DeleteTrainingRecordApiResponse,
        DeleteTrainingRecordApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/training-records/${queryArg.recordId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["training-records"],
      }),
      listPerformanceRecords: build.query<
        ListPerformanceRecordsApiResponse,
        ListPerformanceRecordsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/performance-records`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            userId: queryArg.userId,
          },
        }),
        providesTags: ["performance-records"],
      }),
      createPerformanceRecord: build.mutation<
        CreatePerformanceRecordApiResponse,
        CreatePerformanceRecordApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/performance-records`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["performance-records"],
      }),
      updatePerformanceRecord: build.mutation<
        UpdatePerformanceRecordApiResponse,
        UpdatePerformanceRecordApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/performance-records/${queryArg.recordId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["performance-records"],
      }),
      deletePerformanceRecord: build.mutation<
        DeletePerformanceRecordApiResponse,
        DeletePerformanceRecordApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/performance-records/${queryArg.recordId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["performance-records"],
      }),
      listEmployees: build.query<ListEmployeesApiResponse, ListEmployeesApiArg>(
        {
          query: (queryArg) => ({
            url: `/orgs/${queryArg.orgId}/employees`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              searchText: queryArg.searchText,
              departmentId: queryArg.departmentId,
              employmentType: queryArg.employmentType,
              status: queryArg.status,
            },
          }),
          providesTags: ["employees", "members"],
        },
      ),
      getEmployee: build.query<GetEmployeeApiResponse, GetEmployeeApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/employees/${queryArg.userId}`,
        }),
        providesTags: ["employees", "members"],
      }),
      updateEmployee: build.mutation<
        UpdateEmployeeApiResponse,
        UpdateEmployeeApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/employees/${queryArg.userId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["employees", "members"],
      }),
      getHeadcount: build.query<GetHeadcountApiResponse, GetHeadcountApiArg>({
        query: (queryArg) => ({ url: `/orgs/${queryArg.orgId}/headcount` }),
        providesTags: ["employees", "members"],
      }),
      listEquipmentItems: build.query<
        ListEquipmentItemsApiResponse,
        ListEquipmentItemsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/equipment`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            searchText: queryArg.searchText,
            status: queryArg.status,
            holderId: queryArg.holderId,
          },
        }),
        providesTags: ["equipment"],
      }),
      createEquipmentItem: build.mutation<
        CreateEquipmentItemApiResponse,
        CreateEquipmentItemApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/equipment`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["equipment"],
      }),
      getEquipmentItem: build.query<
        GetEquipmentItemApiResponse,
        GetEquipmentItemApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/equipment/${queryArg.itemId}`,
        }),
        providesTags: ["equipment"],
      }),
      updateEquipmentItem: build.mutation<
        UpdateEquipmentItemApiResponse,
        UpdateEquipmentItemApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/equipment/${queryArg.itemId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["equipment"],
      }),
      deleteEquipmentItem: build.mutation<
        DeleteEquipmentItemApiResponse,
        DeleteEquipmentItemApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/equipment/${queryArg.itemId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["equipment"],
      }),
      listEquipmentEvents: build.query<
        ListEquipmentEventsApiResponse,
        ListEquipmentEventsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/equipment/${queryArg.itemId}/events`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["equipment"],
      }),
      listEvents: build.query<ListEventsApiResponse, ListEventsApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/events`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["events", "rooms"],
      }),
      createEvent: build.mutation<CreateEventApiResponse, CreateEventApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/events`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["events", "room-bookings"],
      }),
      getEvent: build.query<GetEventApiResponse, GetEventApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/events/${queryArg.eventId}`,
        }),
        providesTags: ["events", "rooms"],
      }),
      updateEvent: build.mutation<UpdateEventApiResponse, UpdateEventApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/events/${queryArg.eventId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["events", "room-bookings"],
      }),
      deleteEvent: build.mutation<DeleteEventApiResponse, DeleteEventApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/events/${queryArg.eventId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["events", "room-bookings"],
      }),
      respondToEvent: build.mutation<
        RespondToEventApiResponse,
        RespondToEventApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/events/${queryArg.eventId}/response`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["events"],
      }),
      exportEvent: build.query<ExportEventApiResponse, ExportEventApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/events/${queryArg.eventId}/ics`,
        }),
        providesTags: ["events"],
      }),
      updateFollowingEvents: build.mutation<
        UpdateFollowingEventsApiResponse,
        UpdateFollowingEventsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/events/${queryArg.eventId}/following`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["events", "room-bookings"],
      }),
      deleteFollowingEvents: build.mutation<
        DeleteFollowingEventsApiResponse,
        DeleteFollowingEventsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/events/${queryArg.eventId}/following`,
          method: "DELETE",
        }),
        invalidatesTags: ["events", "room-bookings"],
      }),
      respondToFollowingEvents: build.mutation<
        RespondToFollowingEventsApiResponse,
        RespondToFollowingEventsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/events/${queryArg.eventId}/following/response`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["events"],
      }),
      exportFollowingEvents: build.query<
        ExportFollowingEventsApiResponse,
        ExportFollowingEventsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/events/${queryArg.eventId}/following/ics`,
        }),
        providesTags: ["events"],
      }),
      listBusyMembers: build.query<
        ListBusyMembersApiResponse,
        ListBusyMembersApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/busy-members`,
          params: {
            userIds: queryArg.userIds,
            from: queryArg["from"],
            to: queryArg.to,
            frequency: queryArg.frequency,
            until: queryArg.until,
            timeZone: queryArg.timeZone,
            excludedEventId: queryArg.excludedEventId,
          },
        }),
        providesTags: ["busy-members"],
      }),
      exportRoster: build.query<ExportRosterApiResponse, ExportRosterApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/exports/roster`,
          params: {
            language: queryArg.language,
          },
        }),
        providesTags: [],
      }),
      exportDailyAttendance: build.query<
        ExportDailyAttendanceApiResponse,
        ExportDailyAttendanceApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/exports/daily-attendance`,
          params: {
            language: queryArg.language,
            date: queryArg.date,
            departmentId: queryArg.departmentId,
          },
        }),
        providesTags: [],
      }),
      exportMonthlyAttendance: build.query<
        ExportMonthlyAttendanceApiResponse,
        ExportMonthlyAttendanceApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/exports/monthly-attendance`,
          params: {
            language: queryArg.language,
            month: queryArg.month,
            departmentId: queryArg.departmentId,
          },
        }),
        providesTags: [],
      }),
      exportPayroll: build.query<ExportPayrollApiResponse, ExportPayrollApiArg>(
        {
          query: (queryArg) => ({
            url: `/orgs/${queryArg.orgId}/exports/payroll`,
            params: {
              language: queryArg.language,
              month: queryArg.month,
            },
          }),
          providesTags: [],
        },
      ),
      exportApprovalRequests: build.query<
        ExportApprovalRequestsApiResponse,
        ExportApprovalRequestsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/exports/approval-requests`,
          params: {
            language: queryArg.language,
            month: queryArg.month,
          },
        }),
        providesTags: [],
      }),
      exportCustomers: build.query<
        ExportCustomersApiResponse,
        ExportCustomersApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/exports/customers`,
          params: {
            language: queryArg.language,
          },
        }),
        providesTags: [],
      }),
      exportLedger: build.query<ExportLedgerApiResponse, ExportLedgerApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/exports/ledger`,
          params: {
            language: queryArg.language,
          },
        }),
        providesTags: [],
      }),
      listFileItems: build.query<ListFileItemsApiResponse, ListFileItemsApiArg>(
        {
          query: (queryArg) => ({
            url: `/orgs/${queryArg.orgId}/file-items`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              searchText: queryArg.searchText,
              parentId: queryArg.parentId,
              sortBy: queryArg.sortBy,
            },
          }),
          providesTags: ["fileItems"],
        },
      ),
      createFileItem: build.mutation<
        CreateFileItemApiResponse,
        CreateFileItemApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/file-items`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["fileItems"],
      }),
      getFileItem: build.query<GetFileItemApiResponse, GetFileItemApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/file-items/${queryArg.fileItemId}`,
        }),
        providesTags: ["fileItems"],
      }),
      updateFileItem: build.mutation<
        UpdateFileItemApiResponse,
        UpdateFileItemApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/file-items/${queryArg.fileItemId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["fileItems"],
      }),
      deleteFileItem: build.mutation<
        DeleteFileItemApiResponse,
        DeleteFileItemApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/file-items/${queryArg.fileItemId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["fileItems"],
      }),
      listTrashedFileItems: build.query<
        ListTrashedFileItemsApiResponse,
        ListTrashedFileItemsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/trashed-file-items`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["fileItems"],
      }),
      restoreFileItem: build.mutation<
        RestoreFileItemApiResponse,
        RestoreFileItemApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/file-items/${queryArg.fileItemId}/restoration`,
          method: "POST",
        }),
        invalidatesTags: ["fileItems"],
      }),
      saveFileText: build.mutation<SaveFileTextApiResponse, SaveFileTextApiArg>(
        {
          query: (queryArg) => ({
            url: `/orgs/${queryArg.orgId}/file-items/${queryArg.fileItemId}/content`,
            method: "PUT",
            body: queryArg.body,
          }),
          invalidatesTags: ["fileItems"],
        },
      ),
      listFileVersions: build.query<
        ListFileVersionsApiResponse,
        ListFileVersionsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/file-items/${queryArg.fileItemId}/versions`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["fileItems"],
      }),
      getFileVersion: build.query<
        GetFileVersionApiResponse,
        GetFileVersionApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/file-items/${queryArg.fileItemId}/versions/${queryArg.version}`,
        }),
        providesTags: ["fileItems"],
      }),
      restoreFileVersion: build.mutation<
        RestoreFileVersionApiResponse,
        RestoreFileVersionApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/file-items/${queryArg.fileItemId}/versions/${queryArg.version}/restoration`,
          method: "POST",
        }),
        invalidatesTags: ["fileItems"],
      }),
      getImportLayout: build.query<
        GetImportLayoutApiResponse,
        GetImportLayoutApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/imports/layout`,
          params: {
            kind: queryArg.kind,
            fileId: queryArg.fileId,
            encoding: queryArg.encoding,
            sheetIndex: queryArg.sheetIndex,
            headerRowNumber: queryArg.headerRowNumber,
          },
        }),
        providesTags: ["imports"],
      }),
      previewImport: build.query<PreviewImportApiResponse, PreviewImportApiArg>(
        {
          query: (queryArg) => ({
            url: `/orgs/${queryArg.orgId}/imports/preview`,
            params: {
              kind: queryArg.kind,
              fileId: queryArg.fileId,
              encoding: queryArg.encoding,
              sheetIndex: queryArg.sheetIndex,
              headerRowNumber: queryArg.headerRowNumber,
              dateOrder: queryArg.dateOrder,
              decimalSeparator: queryArg.decimalSeparator,
              mapping: queryArg.mapping,
              month: queryArg.month,
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              outcome: queryArg.outcome,
            },
          }),
          providesTags: ["imports"],
        },
      ),
      applyImport: build.mutation<ApplyImportApiResponse, ApplyImportApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/imports`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["members", "salary-slips", "wallet", "customers"],
      }),
      listInvitations: build.query<
        ListInvitationsApiResponse,
        ListInvitationsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/invitations`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            searchText: queryArg.searchText,
          },
        }),
        providesTags: ["invitations", "members"],
      }),
      withdrawInvitation: build.mutation<
        WithdrawInvitationApiResponse,
        WithdrawInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/invitations/${queryArg.invitationId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["invitations"],
      }),
      listOwnInvitations: build.query<
        ListOwnInvitationsApiResponse,
        ListOwnInvitationsApiArg
      >({
        query: (queryArg) => ({
          url: `/me/invitations`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["own-invitations", "orgs", "me"],
      }),
      acceptInvitation: build.mutation<
        AcceptInvitationApiResponse,
        AcceptInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/me/invitations/${queryArg.invitationId}/acceptance`,
          method: "POST",
        }),
        invalidatesTags: ["own-invitations", "orgs"],
      }),
      declineInvitation: build.mutation<
        DeclineInvitationApiResponse,
        DeclineInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/me/invitations/${queryArg.invitationId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["own-invitations"],
      }),
      uploadFile: build.mutation<UploadFileApiResponse, UploadFileApiArg>({
        query: (queryArg) => ({
          url: `/files`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      downloadFile: build.query<DownloadFileApiResponse, DownloadFileApiArg>({
        query: (queryArg) => ({ url: `/files/${queryArg.mediaId}` }),
        providesTags: [],
      }),
      downloadThumbnail: build.query<
        DownloadThumbnailApiResponse,
        DownloadThumbnailApiArg
      >({
        query: (queryArg) => ({ url: `/files/${queryArg.mediaId}/thumbnail` }),
        providesTags: [],
      }),
      getFileText: build.query<GetFileTextApiResponse, GetFileTextApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/files/${queryArg.mediaId}/text`,
        }),
        providesTags: ["fileContents"],
      }),
      getInlineImage: build.query<
        GetInlineImageApiResponse,
        GetInlineImageApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/files/${queryArg.mediaId}/inline-image`,
        }),
        providesTags: ["fileContents"],
      }),
      listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/members`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            searchText: queryArg.searchText,
            role: queryArg.role,
            departmentId: queryArg.departmentId,
            status: queryArg.status,
          },
        }),
        providesTags: ["members"],
      }),
      getMember: build.query<GetMemberApiResponse, GetMemberApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/members/${queryArg.userId}`,
        }),
        providesTags: ["members"],
      }),
      updateMember: build.mutation<UpdateMemberApiResponse, UpdateMemberApiArg>(
        {
          query: (queryArg) => ({
            url: `/orgs/${queryArg.orgId}/members/${queryArg.userId}`,
            method: "PATCH",
            body: queryArg.body,
          }),
          invalidatesTags: ["members"],
        },
      ),
      removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>(
        {
          query: (queryArg) => ({
            url: `/orgs/${queryArg.orgId}/members/${queryArg.userId}`,
            method: "DELETE",
            params: {
              successorId: queryArg.successorId,
            },
          }),
          invalidatesTags: ["members", "orgs"],
        },
      ),
      listMemberHoldings: build.query<
        ListMemberHoldingsApiResponse,
        ListMemberHoldingsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/members/${queryArg.userId}/holdings`,
        }),
        providesTags: ["members"],
      }),
      reinstateMember: build.mutation<
        ReinstateMemberApiResponse,
        ReinstateMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/members/${queryArg.userId}/reinstatement`,
          method: "POST",
        }),
        invalidatesTags: ["members"],
      }),
      leaveOrg: build.mutation<LeaveOrgApiResponse, LeaveOrgApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/membership`,
          method: "DELETE",
        }),
        invalidatesTags: ["orgs"],
      }),
      transferOwnership: build.mutation<
        TransferOwnershipApiResponse,
        TransferOwnershipApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/owner`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["members", "orgs"],
      }),
      listNotes: build.query<ListNotesApiResponse, ListNotesApiArg>({
        query: (queryArg) => ({
          url: `/notes`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            searchText: queryArg.searchText,
            tag: queryArg.tag,
          },
        }),
        providesTags: ["notes"],
      }),
      createNote: build.mutation<CreateNoteApiResponse, CreateNoteApiArg>({
        query: (queryArg) => ({
          url: `/notes`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["notes"],
      }),
      getNote: build.query<GetNoteApiResponse, GetNoteApiArg>({
        query: (queryArg) => ({ url: `/notes/${queryArg.noteId}` }),
        providesTags: ["notes"],
      }),
      updateNote: build.mutation<UpdateNoteApiResponse, UpdateNoteApiArg>({
        query: (queryArg) => ({
          url: `/notes/${queryArg.noteId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["notes"],
      }),
      deleteNote: build.mutation<DeleteNoteApiResponse, DeleteNoteApiArg>({
        query: (queryArg) => ({
          url: `/notes/${queryArg.noteId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["notes"],
      }),
      listNoteTags: build.query<ListNoteTagsApiResponse, ListNoteTagsApiArg>({
        query: (queryArg) => ({
          url: `/note-tags`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["notes"],
      }),
      shareNote: build.mutation<ShareNoteApiResponse, ShareNoteApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/conversations/${queryArg.conversationId}/shared-notes`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["messages"],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/me/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["notifications"],
      }),
      updateNotification: build.mutation<
        UpdateNotificationApiResponse,
        UpdateNotificationApiArg
      >({
        query: (queryArg) => ({
          url: `/me/notifications/${queryArg.notificationId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["notifications"],
      }),
      getInbox: build.query<GetInboxApiResponse, GetInboxApiArg>({
        query: () => ({ url: `/me/inbox` }),
        providesTags: ["notifications"],
      }),
      markInboxRead: build.mutation<
        MarkInboxReadApiResponse,
        MarkInboxReadApiArg
      >({
        query: (queryArg) => ({
          url: `/me/inbox`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["notifications"],
      }),
      getNotificationSettings: build.query<
        GetNotificationSettingsApiResponse,
        GetNotificationSettingsApiArg
      >({
        query: () => ({ url: `/me/notification-settings` }),
        providesTags: ["notification-settings"],
      }),
      updateNotificationSettings: build.mutation<
        UpdateNotificationSettingsApiResponse,
        UpdateNotificationSettingsApiArg
      >({
        query: (queryArg) => ({
          url: `/me/notification-settings`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["notification-settings"],
      }),
      setPushToken: build.mutation<SetPushTokenApiResponse, SetPushTokenApiArg>(
        {
          query: (queryArg) => ({
            url: `/me/push-token`,
            method: "PUT",
            body: queryArg.body,
          }),
          invalidatesTags: [],
        },
      ),
      listOrgs: build.query<ListOrgsApiResponse, ListOrgsApiArg>({
        query: (queryArg) => ({
          url: `/orgs`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["orgs", "own-orgs"],
      }),
      createOrg: build.mutation<CreateOrgApiResponse, CreateOrgApiArg>({
        query: (queryArg) => ({
          url: `/orgs`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["orgs"],
      }),
      joinOrg: build.mutation<JoinOrgApiResponse, JoinOrgApiArg>({
        query: (queryArg) => ({
          url: `/orgs/join`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["orgs"],
      }),
      getOrg: build.query<GetOrgApiResponse, GetOrgApiArg>({
        query: (queryArg) => ({ url: `/orgs/${queryArg.orgId}` }),
        providesTags: ["orgs"],
      }),
      updateOrg: build.mutation<UpdateOrgApiResponse, UpdateOrgApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["orgs"],
      }),
      deleteOrg: build.mutation<DeleteOrgApiResponse, DeleteOrgApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}`,
          method: "DELETE",
          params: {
            name: queryArg.name,
          },
        }),
        invalidatesTags: ["orgs"],
      }),
      getLocaleOptions: build.query<
        GetLocaleOptionsApiResponse,
        GetLocaleOptionsApiArg
      >({
        query: (queryArg) => ({
          url: `/locale-options`,
          params: {
            language: queryArg.language,
          },
        }),
        providesTags: [],
      }),
      replaceInviteCode: build.mutation<
        ReplaceInviteCodeApiResponse,
        ReplaceInviteCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/invite-code`,
          method: "POST",
        }),
        invalidatesTags: ["orgs"],
      }),
      listOwnSalarySlips: build.query<
        ListOwnSalarySlipsApiResponse,
        ListOwnSalarySlipsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/salary-slips`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["salary-slips"],
      }),
      createSalarySlip: build.mutation<
        CreateSalarySlipApiResponse,
        CreateSalarySlipApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/salary-slips`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["salary-slips"],
      }),
      getSalarySlip: build.query<GetSalarySlipApiResponse, GetSalarySlipApiArg>(
        {
          query: (queryArg) => ({
            url: `/orgs/${queryArg.orgId}/salary-slips/${queryArg.slipId}`,
          }),
          providesTags: ["salary-slips"],
        },
      ),
      updateSalarySlip: build.mutation<
        UpdateSalarySlipApiResponse,
        UpdateSalarySlipApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/salary-slips/${queryArg.slipId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["salary-slips", "wallet"],
      }),
      deleteSalarySlip: build.mutation<
        DeleteSalarySlipApiResponse,
        DeleteSalarySlipApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/salary-slips/${queryArg.slipId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["salary-slips"],
      }),
      getPayroll: build.query<GetPayrollApiResponse, GetPayrollApiArg>({
        query: (queryArg) => ({ url: `/orgs/${queryArg.orgId}/payroll` }),
        providesTags: ["salary-slips"],
      }),
      getPayrollMonth: build.query<
        GetPayrollMonthApiResponse,
        GetPayrollMonthApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/payroll-months/${queryArg.month}`,
        }),
        providesTags: ["salary-slips"],
      }),
      listPayrollSlips: build.query<
        ListPayrollSlipsApiResponse,
        ListPayrollSlipsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/payroll-months/${queryArg.month}/slips`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            searchText: queryArg.searchText,
          },
        }),
        providesTags: ["salary-slips"],
      }),
      getOwnSalarySlip: build.query<
        GetOwnSalarySlipApiResponse,
        GetOwnSalarySlipApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/payroll-months/${queryArg.month}/own-slip`,
        }),
        providesTags: ["salary-slips"],
      }),
      copyPayrollMonth: build.mutation<
        CopyPayrollMonthApiResponse,
        CopyPayrollMonthApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/payroll-months/${queryArg.month}/copy`,
          method: "POST",
        }),
        invalidatesTags: ["salary-slips"],
      }),
      publishPayrollMonth: build.mutation<
        PublishPayrollMonthApiResponse,
        PublishPayrollMonthApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/payroll-months/${queryArg.month}/publication`,
          method: "POST",
        }),
        invalidatesTags: ["salary-slips", "wallet"],
      }),
      getPdfViewerAsset: build.query<
        GetPdfViewerAssetApiResponse,
        GetPdfViewerAssetApiArg
      >({
        query: (queryArg) => ({
          url: `/pdf-viewer/${queryArg.directory}/${queryArg.fileName}`,
        }),
        providesTags: [],
      }),
      getSiteHomePage: build.query<
        GetSiteHomePageApiResponse,
        GetSiteHomePageApiArg
      >({
        query: (queryArg) => ({
          url: `/sites/${queryArg.slug}`,
          params: {
            previewToken: queryArg.previewToken,
          },
        }),
        providesTags: [],
      }),
      getSiteBoardPage: build.query<
        GetSiteBoardPageApiResponse,
        GetSiteBoardPageApiArg
      >({
        query: (queryArg) => ({
          url: `/sites/${queryArg.slug}/board`,
          params: {
            previewToken: queryArg.previewToken,
            cursor: queryArg.cursor,
            result: queryArg.result,
          },
        }),
        providesTags: [],
      }),
      submitSitePost: build.mutation<
        SubmitSitePostApiResponse,
        SubmitSitePostApiArg
      >({
        query: (queryArg) => ({
          url: `/sites/${queryArg.slug}/board`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      getSiteImage: build.query<GetSiteImageApiResponse, GetSiteImageApiArg>({
        query: (queryArg) => ({
          url: `/sites/${queryArg.slug}/images/${queryArg.mediaId}`,
          params: {
            previewToken: queryArg.previewToken,
            size: queryArg.size,
          },
        }),
        providesTags: [],
      }),
      getSiteAsset: build.query<GetSiteAssetApiResponse, GetSiteAssetApiArg>({
        query: (queryArg) => ({ url: `/site-assets/${queryArg.fileName}` }),
        providesTags: [],
      }),
      listJobOpenings: build.query<
        ListJobOpeningsApiResponse,
        ListJobOpeningsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/job-openings`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["recruitment"],
      }),
      createJobOpening: build.mutation<
        CreateJobOpeningApiResponse,
        CreateJobOpeningApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/job-openings`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["recruitment"],
      }),
      getJobOpening: build.query<GetJobOpeningApiResponse, GetJobOpeningApiArg>(
        {
          query: (queryArg) => ({
            url: `/orgs/${queryArg.orgId}/job-openings/${queryArg.openingId}`,
          }),
          providesTags: ["recruitment"],
        },
      ),
      updateJobOpening: build.mutation<
        UpdateJobOpeningApiResponse,
        UpdateJobOpeningApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/job-openings/${queryArg.openingId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["recruitment"],
      }),
      deleteJobOpening: build.mutation<
        DeleteJobOpeningApiResponse,
        DeleteJobOpeningApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/job-openings/${queryArg.openingId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["recruitment"],
      }),
      listCandidates: build.query<
        ListCandidatesApiResponse,
        ListCandidatesApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/candidates`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            searchText: queryArg.searchText,
            openingId: queryArg.openingId,
            stage: queryArg.stage,
            minRating: queryArg.minRating,
          },
        }),
        providesTags: ["recruitment"],
      }),
      createCandidate: build.mutation<
        CreateCandidateApiResponse,
        CreateCandidateApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/candidates`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["recruitment"],
      }),
      getCandidate: build.query<GetCandidateApiResponse, GetCandidateApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/candidates/${queryArg.candidateId}`,
        }),
        providesTags: ["recruitment"],
      }),
      updateCandidate: build.mutation<
        UpdateCandidateApiResponse,
        UpdateCandidateApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/candidates/${queryArg.candidateId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["recruitment"],
      }),
      deleteCandidate: build.mutation<
        DeleteCandidateApiResponse,
        DeleteCandidateApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/candidates/${queryArg.candidateId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["recruitment"],
      }),
      listClaimablePackets: build.query<
        ListClaimablePacketsApiResponse,
        ListClaimablePacketsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/red-packets`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["red-packets"],
      }),
      createRedPacket: build.mutation<
        CreateRedPacketApiResponse,
        CreateRedPacketApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/red-packets`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["red-packets", "wallet"],
      }),
      getRedPacket: build.query<GetRedPacketApiResponse, GetRedPacketApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/red-packets/${queryArg.redPacketId}`,
        }),
        providesTags: ["red-packets"],
      }),
      claimRedPacket: build.mutation<
        ClaimRedPacketApiResponse,
        ClaimRedPacketApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/red-packets/${queryArg.redPacketId}/claims`,
          method: "POST",
        }),
        invalidatesTags: ["red-packets", "wallet"],
      }),
      listReminders: build.query<ListRemindersApiResponse, ListRemindersApiArg>(
        {
          query: (queryArg) => ({
            url: `/me/reminders`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["events", "rooms"],
        },
      ),
      listRooms: build.query<ListRoomsApiResponse, ListRoomsApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/rooms`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["rooms"],
      }),
      createRoom: build.mutation<CreateRoomApiResponse, CreateRoomApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/rooms`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["rooms"],
      }),
      updateRoom: build.mutation<UpdateRoomApiResponse, UpdateRoomApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/rooms/${queryArg.roomId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["rooms"],
      }),
      deleteRoom: build.mutation<DeleteRoomApiResponse, DeleteRoomApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/rooms/${queryArg.roomId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["rooms"],
      }),
      listRoomBookings: build.query<
        ListRoomBookingsApiResponse,
        ListRoomBookingsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/room-bookings`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["room-bookings"],
      }),
      searchOrg: build.query<SearchOrgApiResponse, SearchOrgApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/search`,
          params: {
            searchText: queryArg.searchText,
          },
        }),
        providesTags: ["search"],
      }),
      searchRecords: build.query<SearchRecordsApiResponse, SearchRecordsApiArg>(
        {
          query: (queryArg) => ({
            url: `/orgs/${queryArg.orgId}/search/${queryArg["type"]}`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              searchText: queryArg.searchText,
              conversationId: queryArg.conversationId,
            },
          }),
          providesTags: ["search"],
        },
      ),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: [],
      }),
      listTasks: build.query<ListTasksApiResponse, ListTasksApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/tasks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            scope: queryArg.scope,
            progress: queryArg.progress,
          },
        }),
        providesTags: ["tasks"],
      }),
      createTask: build.mutation<CreateTaskApiResponse, CreateTaskApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/tasks`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["tasks", "task-comments"],
      }),
      getTask: build.query<GetTaskApiResponse, GetTaskApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/tasks/${queryArg.taskId}`,
        }),
        providesTags: ["tasks"],
      }),
      updateTask: build.mutation<UpdateTaskApiResponse, UpdateTaskApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/tasks/${queryArg.taskId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["tasks"],
      }),
      deleteTask: build.mutation<DeleteTaskApiResponse, DeleteTaskApiArg>({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/tasks/${queryArg.taskId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["tasks"],
      }),
      listTaskComments: build.query<
        ListTaskCommentsApiResponse,
        ListTaskCommentsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/tasks/${queryArg.taskId}/comments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["task-comments"],
      }),
      createTaskComment: build.mutation<
        CreateTaskCommentApiResponse,
        CreateTaskCommentApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/tasks/${queryArg.taskId}/comments`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["task-comments"],
      }),
      updateTaskComment: build.mutation<
        UpdateTaskCommentApiResponse,
        UpdateTaskCommentApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/tasks/${queryArg.taskId}/comments/${queryArg.commentId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["task-comments"],
      }),
      deleteTaskComment: build.mutation<
        DeleteTaskCommentApiResponse,
        DeleteTaskCommentApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/tasks/${queryArg.taskId}/comments/${queryArg.commentId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["task-comments"],
      }),
      getWallet: build.query<GetWalletApiResponse, GetWalletApiArg>({
        query: (queryArg) => ({ url: `/orgs/${queryArg.orgId}/wallet` }),
        providesTags: ["wallet"],
      }),
      getMonthlyTotals: build.query<
        GetMonthlyTotalsApiResponse,
        GetMonthlyTotalsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/wallet/monthly-totals`,
          params: {
            lastMonth: queryArg.lastMonth,
            timeZone: queryArg.timeZone,
          },
        }),
        providesTags: ["wallet"],
      }),
      listLedgerEntries: build.query<
        ListLedgerEntriesApiResponse,
        ListLedgerEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/ledger-entries`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            scope: queryArg.scope,
            category: queryArg.category,
            direction: queryArg.direction,
            state: queryArg.state,
            month: queryArg.month,
            timeZone: queryArg.timeZone,
          },
        }),
        providesTags: ["wallet"],
      }),
      createTransfer: build.mutation<
        CreateTransferApiResponse,
        CreateTransferApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/ledger-entries`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["wallet"],
      }),
      getLedgerEntry: build.query<
        GetLedgerEntryApiResponse,
        GetLedgerEntryApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/ledger-entries/${queryArg.entryId}`,
        }),
        providesTags: ["wallet"],
      }),
      setTransferState: build.mutation<
        SetTransferStateApiResponse,
        SetTransferStateApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/ledger-entries/${queryArg.entryId}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["wallet"],
      }),
      listOpenCollections: build.query<
        ListOpenCollectionsApiResponse,
        ListOpenCollectionsApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/collections`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["wallet"],
      }),
      createCollection: build.mutation<
        CreateCollectionApiResponse,
        CreateCollectionApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/collections`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["wallet"],
      }),
      getCollection: build.query<GetCollectionApiResponse, GetCollectionApiArg>(
        {
          query: (queryArg) => ({
            url: `/orgs/${queryArg.orgId}/collections/${queryArg.collectionId}`,
          }),
          providesTags: ["wallet"],
        },
      ),
      remindPayers: build.mutation<RemindPayersApiResponse, RemindPayersApiArg>(
        {
          query: (queryArg) => ({
            url: `/orgs/${queryArg.orgId}/collections/${queryArg.collectionId}/reminders`,
            method: "POST",
          }),
          invalidatesTags: ["wallet"],
        },
      ),
      cancelCollection: build.mutation<
        CancelCollectionApiResponse,
        CancelCollectionApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/collections/${queryArg.collectionId}/cancellation`,
          method: "POST",
        }),
        invalidatesTags: ["wallet"],
      }),
      getWebsite: build.query<GetWebsiteApiResponse, GetWebsiteApiArg>({
        query: (queryArg) => ({ url: `/orgs/${queryArg.orgId}/website` }),
        providesTags: ["website"],
      }),
      updateWebsite: build.mutation<
        UpdateWebsiteApiResponse,
        UpdateWebsiteApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/website`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["website"],
      }),
      getSlugAvailability: build.query<
        GetSlugAvailabilityApiResponse,
        GetSlugAvailabilityApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/website/slug-availability`,
          params: {
            slug: queryArg.slug,
          },
        }),
        providesTags: ["website"],
      }),
      createWebsitePreview: build.mutation<
        CreateWebsitePreviewApiResponse,
        CreateWebsitePreviewApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/${queryArg.orgId}/website/previews`,
          method: "POST",
        }),
        invalidatesTags: [],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type SetIdentifierApiResponse = /** status 200 Success */ User;
export type SetIdentifierApiArg = {
  body: {
    identifier: string;
    code: string;
  };
};
export type ExportPersonalDataApiResponse = /** status 200 Success */ Blob;
export type ExportPersonalDataApiArg = void;
export type GetAccountDeletionPlanApiResponse =
  /** status 200 Success */ AccountDeletionPlan;
export type GetAccountDeletionPlanApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  body: {
    code: string;
  };
};
export type GetProfileApiResponse = /** status 200 Success */ User;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200 Success */ User;
export type UpdateProfileApiArg = {
  body: {
    displayName?: string;
    avatarUrl?: string | null;
    language?: Language;
    timeZone?: string;
  };
};
export type ListApprovalTemplatesApiResponse = /** status 200 Success */ {
  items: ApprovalTemplate[];
  nextCursor: string | null;
};
export type ListApprovalTemplatesApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
  status?: "active" | "archived";
};
export type CreateApprovalTemplateApiResponse =
  /** status 201 Success */ ApprovalTemplate;
export type CreateApprovalTemplateApiArg = {
  orgId: string;
  body: {
    name: string;
    fields: {
      key: string;
      label: string;
      type: ApprovalFieldType;
      isRequired?: boolean;
      options?: string[];
    }[];
    approverChain: ("department_head" | string)[];
    id?: string;
  };
};
export type GetApprovalTemplateApiResponse =
  /** status 200 Success */ ApprovalTemplateDetail;
export type GetApprovalTemplateApiArg = {
  orgId: string;
  templateId: string;
};
export type UpdateApprovalTemplateApiResponse =
  /** status 200 Success */ ApprovalTemplate;
export type UpdateApprovalTemplateApiArg = {
  orgId: string;
  templateId: string;
  body: {
    name?: string;
    fields?: {
      key: string;
      label: string;
      type: ApprovalFieldType;
      isRequired?: boolean;
      options?: string[];
    }[];
    approverChain?: ("department_head" | string)[];
    isArchived?: boolean;
  };
};
export type DeleteApprovalTemplateApiResponse = unknown;
export type DeleteApprovalTemplateApiArg = {
  orgId: string;
  templateId: string;
};
export type ListApprovalRequestsApiResponse = /** status 200 Success */ {
  items: ApprovalRequest[];
  nextCursor: string | null;
};
export type ListApprovalRequestsApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
  scope?: "all" | "waiting" | "decided" | "submitted";
};
export type SubmitApprovalRequestApiResponse =
  /** status 201 Success */ ApprovalRequest;
export type SubmitApprovalRequestApiArg = {
  orgId: string;
  body: {
    id?: string;
    templateId: string;
    /** By field key. Money is in minor units, a date is `YYYY-MM-DD` and a time is `HH:mm`. */
    values: {
      [key: string]:
        | string
        | number
        | {
            url: string;
          }[]
        | null;
    };
  };
};
export type GetApprovalCountsApiResponse = /** status 200 Success */ {
  waitingCount: number;
};
export type GetApprovalCountsApiArg = {
  orgId: string;
};
export type GetApprovalRequestApiResponse =
  /** status 200 Success */ ApprovalRequest;
export type GetApprovalRequestApiArg = {
  orgId: string;
  requestId: string;
};
export type DecideApprovalRequestApiResponse =
  /** status 200 Success */ ApprovalRequest;
export type DecideApprovalRequestApiArg = {
  orgId: string;
  requestId: string;
  body: {
    action: "approve" | "reject";
    comment?: string;
    expectedStep: number;
  };
};
export type WithdrawApprovalRequestApiResponse =
  /** status 200 Success */ ApprovalRequest;
export type WithdrawApprovalRequestApiArg = {
  orgId: string;
  requestId: string;
};
export type ReassignApprovalRequestApiResponse =
  /** status 200 Success */ ApprovalRequest;
export type ReassignApprovalRequestApiArg = {
  orgId: string;
  requestId: string;
  body: {
    approverId: string;
    expectedStep: number;
  };
};
export type RevokeApprovalRequestApiResponse =
  /** status 200 Success */ ApprovalRequest;
export type RevokeApprovalRequestApiArg = {
  orgId: string;
  requestId: string;
  body: {
    comment?: string;
  };
};
export type PayApprovalRequestApiResponse =
  /** status 201 Success */ LedgerEntry;
export type PayApprovalRequestApiArg = {
  orgId: string;
  requestId: string;
  body: {
    id?: string;
    amountCents: number;
    memo?: string;
  };
};
export type ListArticlesApiResponse = /** status 200 Success */ {
  items: ArticleSummary[];
  nextCursor: string | null;
};
export type ListArticlesApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
  status?: "published" | "draft" | "all";
};
export type CreateArticleApiResponse = /** status 201 Success */ Article;
export type CreateArticleApiArg = {
  orgId: string;
  body: {
    title: string;
    bodyMarkdown?: string;
    coverUrl?: string | null;
    /** The server sets or clears `publishedAt`. */
    isPublished?: boolean;
    /** Has no effect on a draft. */
    isPinned?: boolean;
    /** Applies when this request publishes the article. */
    notifiesMembers?: boolean;
    id?: string;
  };
};
export type GetArticleApiResponse = /** status 200 Success */ Article;
export type GetArticleApiArg = {
  orgId: string;
  articleId: string;
};
export type UpdateArticleApiResponse = /** status 200 Success */ Article;
export type UpdateArticleApiArg = {
  orgId: string;
  articleId: string;
  body: {
    title?: string;
    bodyMarkdown?: string;
    coverUrl?: string | null;
    /** The server sets or clears `publishedAt`. */
    isPublished?: boolean;
    /** Has no effect on a draft. */
    isPinned?: boolean;
    /** Applies when this request publishes the article. */
    notifiesMembers?: boolean;
  };
};
export type DeleteArticleApiResponse = unknown;
export type DeleteArticleApiArg = {
  orgId: string;
  articleId: string;
};
export type ListAttendanceRulesApiResponse = /** status 200 Success */ {
  items: AttendanceRule[];
  nextCursor: string | null;
};
export type ListAttendanceRulesApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
};
export type CreateAttendanceRuleApiResponse =
  /** status 201 Success */ AttendanceRule;
export type CreateAttendanceRuleApiArg = {
  orgId: string;
  body: {
    lat: number;
    lng: number;
    /** Defaults to the name of the org. */
    name?: string;
    startTime: string;
    /** On the next day when it is before `startTime`. */
    endTime: string;
    radiusM: number;
    /** ISO weekday numbers: Monday is 1. */
    workingWeekdays?: number[];
    id?: string;
    /** Ignored for the default rule. Any other needs at least one. */
    departmentIds?: string[];
  };
};
export type UpdateAttendanceRuleApiResponse =
  /** status 200 Success */ AttendanceRule;
export type UpdateAttendanceRuleApiArg = {
  orgId: string;
  ruleId: string;
  body: {
    lat?: number;
    lng?: number;
    name?: string;
    startTime?: string;
    /** On the next day when it is before `startTime`. */
    endTime?: string;
    radiusM?: number;
    /** ISO weekday numbers: Monday is 1. */
    workingWeekdays?: number[];
    /** Ignored for the default rule. Any other needs at least one. */
    departmentIds?: string[];
  };
};
export type DeleteAttendanceRuleApiResponse = unknown;
export type DeleteAttendanceRuleApiArg = {
  orgId: string;
  ruleId: string;
};
export type ListCalendarExceptionsApiResponse = /** status 200 Success */ {
  items: CalendarException[];
  nextCursor: string | null;
};
export type ListCalendarExceptionsApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
};
export type CreateCalendarExceptionApiResponse =
  /** status 201 Success */ CalendarException;
export type CreateCalendarExceptionApiArg = {
  orgId: string;
  body: {
    date: string;
    type: "holiday" | "workday";
    name: string;
    id?: string;
  };
};
export type UpdateCalendarExceptionApiResponse =
  /** status 200 Success */ CalendarException;
export type UpdateCalendarExceptionApiArg = {
  orgId: string;
  exceptionId: string;
  body: {
    date?: string;
    type?: "holiday" | "workday";
    name?: string;
  };
};
export type DeleteCalendarExceptionApiResponse = unknown;
export type DeleteCalendarExceptionApiArg = {
  orgId: string;
  exceptionId: string;
};
export type GetOrgClockApiResponse = /** status 200 Success */ {
  now: string;
  today: string;
};
export type GetOrgClockApiArg = {
  orgId: string;
};
export type GetCheckInStatusApiResponse =
  /** status 200 Success */ CheckInStatus;
export type GetCheckInStatusApiArg = {
  orgId: string;
};
export type ListCheckInsApiResponse = /** status 200 Success */ {
  items: CheckIn[];
  nextCursor: string | null;
};
export type ListCheckInsApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
  userId?: string;
  date?: string;
  /** `superseded` is for admins. */
  status?: "current" | "superseded";
};
export type CreateCheckInApiResponse = /** status 201 Success */ CheckIn;
export type CreateCheckInApiArg = {
  orgId: string;
  body: {
    lat: number;
    lng: number;
    /** A repeated `id` returns the stored check-in. */
    id?: string;
    kind: CheckInKind;
    accuracyM?: number | null;
    field?: boolean;
    note?: string | null;
    isMocked?: boolean;
    /** Only for a check-in that was queued offline. Makes it unverified. */
    capturedAt?: string;
  };
};
export type AcceptCheckInApiResponse = /** status 200 Success */ CheckIn;
export type AcceptCheckInApiArg = {
  orgId: string;
  checkInId: string;
};
export type GetAttendanceMonthApiResponse =
  /** status 200 Success */ AttendanceMonth;
export type GetAttendanceMonthApiArg = {
  orgId: string;
  userId: string;
  month: string;
};
export type GetAttendanceDayApiResponse =
  /** status 200 Success */ AttendanceDayDetail;
export type GetAttendanceDayApiArg = {
  orgId: string;
  userId: string;
  date: string;
};
export type GetDailyAttendanceCountsApiResponse =
  /** status 200 Success */ AttendanceCounts;
export type GetDailyAttendanceCountsApiArg = {
  orgId: string;
  date: string;
  /** Includes its sub-departments. */
  departmentId?: string;
};
export type ListDailyAttendanceApiResponse = /** status 200 Success */ {
  items: DailyAttendanceRow[];
  nextCursor: string | null;
};
export type ListDailyAttendanceApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
  date: string;
  /** Includes its sub-departments. */
  departmentId?: string;
  flag?: AttendanceFlag;
};
export type ListMonthlyAttendanceApiResponse = /** status 200 Success */ {
  items: MonthlyAttendanceRow[];
  nextCursor: string | null;
};
export type ListMonthlyAttendanceApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
  searchText?: string;
  month: string;
  /** Includes its sub-departments. */
  departmentId?: string;
};
export type ListAuditEntriesApiResponse = /** status 200 Success */ {
  items: AuditEntry[];
  nextCursor: string | null;
};
export type ListAuditEntriesApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
  category?: AuditCategory;
  actorId?: string;
};
export type GetSignInMethodsApiResponse =
  /** status 200 Success */ SignInMethods;
export type GetSignInMethodsApiArg = void;
export type SendSignInCodeApiResponse = unknown;
export type SendSignInCodeApiArg = {
  body: {
    identifier: string;
    language?: Language;
  };
};
export type VerifySignInCodeApiResponse = /** status 200 Success */ Session;
export type VerifySignInCodeApiArg = {
  body: {
    identifier: string;
    language?: Language;
    code: string;
    deviceName?: string;
    platform?: DevicePlatform;
  };
};
export type ListConversationsApiResponse = /** status 200 Success */ {
  items: Conversation[];
  nextCursor: string | null;
};
export type ListConversationsApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
};
export type CreateConversationApiResponse =
  /** status 201 Success */ Conversation;
export type CreateConversationApiArg = {
  orgId: string;
  body: {
    /** Ignored for a direct conversation. */
    id?: string;
    kind: "direct" | "group";
    memberIds: string[];
    title?: string;
  };
};
export type GetConversationApiResponse = /** status 200 Success */ Conversation;
export type GetConversationApiArg = {
  orgId: string;
  conversationId: string;
};
export type UpdateConversationApiResponse =
  /** status 200 Success */ Conversation;
export type UpdateConversationApiArg = {
  orgId: string;
  conversationId: string;
  body: {
    title?: string;
    isPinned?: boolean;
    isMuted?: boolean;
  };
};
export type ListParticipantsApiResponse = /** status 200 Success */ {
  items: UserSummary[];
  nextCursor: string | null;
  totalCount: number;
};
export type ListParticipantsApiArg = {
  orgId: string;
  conversationId: string;
  cursor?: string;
  limit?: number;
  searchText?: string;
};
export type AddGroupMembersApiResponse = unknown;
export type AddGroupMembersApiArg = {
  orgId: string;
  conversationId: string;
  body: {
    memberIds: string[];
  };
};
export type RemoveGroupMemberApiResponse = unknown;
export type RemoveGroupMemberApiArg = {
  orgId: string;
  conversationId: string;
  userId: string;
};
export type ListMessagesApiResponse = /** status 200 Success */ MessagePage;
export type ListMessagesApiArg = {
  orgId: string;
  conversationId: string;
  cursor?: string;
  limit?: number;
  beforeSequenceNumber?: number;
  /** Lists oldest first. */
  afterSequenceNumber?: number;
  /** Lists in revision order. */
  afterRevision?: number;
};
export type ListSharedMediaApiResponse = /** status 200 Success */ {
  items: Message[];
  nextCursor: string | null;
};
export type ListSharedMediaApiArg = {
  orgId: string;
  conversationId: string;
  cursor?: string;
  limit?: number;
  kind?: "image" | "file";
};
export type EditMessageApiResponse = /** status 200 Success */ Message;
export type EditMessageApiArg = {
  orgId: string;
  conversationId: string;
  messageId: string;
  body: {
    text: string;
  };
};
export type RecallMessageApiResponse = /** status 200 Success */ Message;
export type RecallMessageApiArg = {
  orgId: string;
  conversationId: string;
  messageId: string;
};
export type SetReactionApiResponse = /** status 200 Success */ Message;
export type SetReactionApiArg = {
  orgId: string;
  conversationId: string;
  messageId: string;
  type: ReactionType;
  body: {
    isSelected?: boolean;
  };
};
export type ListMessageReadersApiResponse = /** status 200 Success */ {
  items: UserSummary[];
  nextCursor: string | null;
  totalCount: number;
};
export type ListMessageReadersApiArg = {
  orgId: string;
  conversationId: string;
  messageId: string;
  cursor?: string;
  limit?: number;
  searchText?: string;
};
export type ListCirclePostsApiResponse = /** status 200 Success */ {
  items: CirclePost[];
  nextCursor: string | null;
};
export type ListCirclePostsApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
};
export type CreateCirclePostApiResponse = /** status 201 Success */ CirclePost;
export type CreateCirclePostApiArg = {
  orgId: string;
  body: {
    text?: string;
    imageUrls?: string[];
    id?: string;
  };
};
export type GetCirclePostApiResponse = /** status 200 Success */ CirclePost;
export type GetCirclePostApiArg = {
  orgId: string;
  postId: string;
};
export type UpdateCirclePostApiResponse = /** status 200 Success */ CirclePost;
export type UpdateCirclePostApiArg = {
  orgId: string;
  postId: string;
  body: {
    text?: string;
    imageUrls?: string[];
  };
};
export type DeleteCirclePostApiResponse = unknown;
export type DeleteCirclePostApiArg = {
  orgId: string;
  postId: string;
};
export type ListCircleLikesApiResponse = /** status 200 Success */ {
  items: UserSummary[];
  nextCursor: string | null;
};
export type ListCircleLikesApiArg = {
  orgId: string;
  postId: string;
  cursor?: string;
  limit?: number;
};
export type SetCircleLikeApiResponse = unknown;
export type SetCircleLikeApiArg = {
  orgId: string;
  postId: string;
  body: {
    isLiked: boolean;
  };
};
export type ReportCirclePostApiResponse = unknown;
export type ReportCirclePostApiArg = {
  orgId: string;
  postId: string;
};
export type DismissCircleReportsApiResponse = unknown;
export type DismissCircleReportsApiArg = {
  orgId: string;
  postId: string;
};
export type ListCircleCommentsApiResponse = /** status 200 Success */ {
  items: CircleComment[];
  nextCursor: string | null;
};
export type ListCircleCommentsApiArg = {
  orgId: string;
  postId: string;
  cursor?: string;
  limit?: number;
};
export type CreateCircleCommentApiResponse =
  /** status 201 Success */ CircleComment;
export type CreateCircleCommentApiArg = {
  orgId: string;
  postId: string;
  body: {
    text: string;
    id?: string;
  };
};
export type UpdateCircleCommentApiResponse =
  /** status 200 Success */ CircleComment;
export type UpdateCircleCommentApiArg = {
  orgId: string;
  postId: string;
  commentId: string;
  body: {
    text: string;
  };
};
export type DeleteCircleCommentApiResponse = unknown;
export type DeleteCircleCommentApiArg = {
  orgId: string;
  postId: string;
  commentId: string;
};
export type GetCommunityBoardApiResponse =
  /** status 200 Success */ CommunityBoard;
export type GetCommunityBoardApiArg = {
  orgId: string;
};
export type MarkCommunityBoardReadApiResponse = unknown;
export type MarkCommunityBoardReadApiArg = {
  orgId: string;
  body: {
    lastReadAt: string;
  };
};
export type ListCommunityPostsApiResponse = /** status 200 Success */ {
  items: CommunityPost[];
  nextCursor: string | null;
};
export type ListCommunityPostsApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
  status?: "all" | "unreviewed" | "visible" | "hidden";
};
export type GetCommunityPostApiResponse =
  /** status 200 Success */ CommunityPost;
export type GetCommunityPostApiArg = {
  orgId: string;
  communityPostId: string;
};
export type UpdateCommunityPostApiResponse =
  /** status 200 Success */ CommunityPost;
export type UpdateCommunityPostApiArg = {
  orgId: string;
  communityPostId: string;
  body: {
    hidden: boolean;
  };
};
export type DeleteCommunityPostApiResponse = unknown;
export type DeleteCommunityPostApiArg = {
  orgId: string;
  communityPostId: string;
};
export type ListCustomersApiResponse = /** status 200 Success */ {
  items: Customer[];
  nextCursor: string | null;
};
export type ListCustomersApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
  searchText?: string;
  tag?: string;
  ownerId?: string;
};
export type CreateCustomerApiResponse = /** status 201 Success */ Customer;
export type CreateCustomerApiArg = {
  orgId: string;
  body: {
    name: string;
    company?: string | null;
    phone?: string | null;
    email?: string | null;
    tags?: string[];
    ownerId?: string;
    id?: string;
  };
};
export type GetCustomerApiResponse = /** status 200 Success */ Customer;
export type GetCustomerApiArg = {
  orgId: string;
  customerId: string;
};
export type UpdateCustomerApiResponse = /** status 200 Success */ Customer;
export type UpdateCustomerApiArg = {
  orgId: string;
  customerId: string;
  body: {
    name?: string;
    company?: string | null;
    phone?: string | null;
    email?: string | null;
    tags?: string[];
    ownerId?: string;
  };
};
export type DeleteCustomerApiResponse = unknown;
export type DeleteCustomerApiArg = {
  orgId: string;
  customerId: string;
};
export type ListCustomerTagsApiResponse = /** status 200 Success */ {
  items: {
    name: string;
  }[];
  nextCursor: string | null;
};
export type ListCustomerTagsApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
};
export type ImportContactsApiResponse =
  /** status 200 Success */ ContactImportResult;
export type ImportContactsApiArg = {
  orgId: string;
  body: {
    contacts: ImportedContact[];
  };
};
export type GetCustomerBookApiResponse = /** status 200 Success */ CustomerBook;
export type GetCustomerBookApiArg = {
  orgId: string;
};
export type GetCustomerBookAccessApiResponse =
  /** status 200 Success */ CustomerBookAccess;
export type GetCustomerBookAccessApiArg = {
  orgId: string;
};
export type SetCustomerBookAccessApiResponse =
  /** status 200 Success */ CustomerBookAccess;
export type SetCustomerBookAccessApiArg = {
  orgId: string;
  body: {
    isLimited: boolean;
    memberIds?: string[];
  };
};
export type ListCustomerNotesApiResponse = /** status 200 Success */ {
  items: CustomerNote[];
  nextCursor: string | null;
};
export type ListCustomerNotesApiArg = {
  orgId: string;
  customerId: string;
  cursor?: string;
  limit?: number;
};
export type CreateCustomerNoteApiResponse =
  /** status 201 Success */ CustomerNote;
export type CreateCustomerNoteApiArg = {
  orgId: string;
  customerId: string;
  body: {
    id?: string;
    kind?: CustomerNoteKind;
    text: string;
  };
};
export type UpdateCustomerNoteApiResponse =
  /** status 200 Success */ CustomerNote;
export type UpdateCustomerNoteApiArg = {
  orgId: string;
  customerId: string;
  noteId: string;
  body: {
    kind?: CustomerNoteKind;
    text?: string;
  };
};
export type DeleteCustomerNoteApiResponse = unknown;
export type DeleteCustomerNoteApiArg = {
  orgId: string;
  customerId: string;
  noteId: string;
};
export type ListDepartmentsApiResponse = /** status 200 Success */ {
  items: Department[];
  nextCursor: string | null;
};
export type ListDepartmentsApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
};
export type CreateDepartmentApiResponse = /** status 201 Success */ Department;
export type CreateDepartmentApiArg = {
  orgId: string;
  body: {
    name: string;
    parentId?: string | null;
    headId?: string | null;
    id?: string;
  };
};
export type UpdateDepartmentApiResponse = /** status 200 Success */ Department;
export type UpdateDepartmentApiArg = {
  orgId: string;
  departmentId: string;
  body: {
    name?: string;
    parentId?: string | null;
    headId?: string | null;
  };
};
export type DeleteDepartmentApiResponse = unknown;
export type DeleteDepartmentApiArg = {
  orgId: string;
  departmentId: string;
};
export type ListDevicesApiResponse = /** status 200 Success */ {
  items: Device[];
  nextCursor: string | null;
};
export type ListDevicesApiArg = {
  cursor?: string;
  limit?: number;
};
export type SignOutOtherDevicesApiResponse = unknown;
export type SignOutOtherDevicesApiArg = void;
export type SignOutDeviceApiResponse = unknown;
export type SignOutDeviceApiArg = {
  deviceId: string;
};
export type DeleteSessionApiResponse = unknown;
export type DeleteSessionApiArg = void;
export type ListTrainingRecordsApiResponse = /** status 200 Success */ {
  items: TrainingRecord[];
  nextCursor: string | null;
  /** Null unless the list is of one person. */
  totalHours: number | null;
};
export type ListTrainingRecordsApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
  userId?: string;
};
export type CreateTrainingRecordApiResponse =
  /** status 201 Success */ TrainingRecord;
export type CreateTrainingRecordApiArg = {
  orgId: string;
  body: {
    title: string;
    date: string;
    hours: number;
    id?: string;
    userId: string;
  };
};
export type CreateTrainingBatchApiResponse = /** status 201 Success */ {
  items: TrainingRecord[];
};
export type CreateTrainingBatchApiArg = {
  orgId: string;
  body: {
    title: string;
    date: string;
    hours: number;
    records: {
      id?: string;
      userId: string;
    }[];
  };
};
export type UpdateTrainingRecordApiResponse =
  /** status 200 Success */ TrainingRecord;
export type UpdateTrainingRecordApiArg = {
  orgId: string;
  recordId: string;
  body: {
    title?: string;
    date?: string;
    hours?: number;
  };
};
export type DeleteTrainingRecordApiResponse = unknown;
export type DeleteTrainingRecordApiArg = {
  orgId: string;
  recordId: string;
};
export type ListPerformanceRecordsApiResponse = /** status 200 Success */ {
  items: PerformanceRecord[];
  nextCursor: string | null;
};
export type ListPerformanceRecordsApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
  userId?: string;
};
export type CreatePerformanceRecordApiResponse =
  /** status 201 Success */ PerformanceRecord;
export type CreatePerformanceRecordApiArg = {
  orgId: string;
  body: {
    period: string;
    score: number;
    comment?: string;
    id?: string;
    userId: string;
  };
};
export type UpdatePerformanceRecordApiResponse =
  /** status 200 Success */ PerformanceRecord;
export type UpdatePerformanceRecordApiArg = {
  orgId: string;
  recordId: string;
  body: {
    period?: string;
    score?: number;
    comment?: string;
  };
};
export type DeletePerformanceRecordApiResponse = unknown;
export type DeletePerformanceRecordApiArg = {
  orgId: string;
  recordId: string;
};
export type ListEmployeesApiResponse = /** status 200 Success */ {
  items: Employee[];
  nextCursor: string | null;
  totalCount: number;
};
export type ListEmployeesApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
  searchText?: string;
  departmentId?: string;
  employmentType?: EmploymentType;
  /** By default, all but `left`. */
  status?: EmployeeStatus;
};
export type GetEmployeeApiResponse = /** status 200 Success */ Employee;
export type GetEmployeeApiArg = {
  orgId: string;
  userId: string;
};
export type UpdateEmployeeApiResponse = /** status 200 Success */ Employee;
export type UpdateEmployeeApiArg = {
  orgId: string;
  userId: string;
  body: {
    departmentId?: string | null;
    position?: string | null;
    hireDate?: string;
    employmentType?: EmploymentType;
    status?: EmployeeStatus;
    /** Unlike `status`, never reinstates a former member. */
    isOnProbation?: boolean;
  };
};
export type GetHeadcountApiResponse = /** status 200 Success */ Headcount;
export type GetHeadcountApiArg = {
  orgId: string;
};
export type ListEquipmentItemsApiResponse = /** status 200 Success */ {
  items: EquipmentItem[];
  nextCursor: string | null;
  totalCount: number;
};
export type ListEquipmentItemsApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
  searchText?: string;
  status?: EquipmentStatus;
  holderId?: string;
};
export type CreateEquipmentItemApiResponse =
  /** status 201 Success */ EquipmentItem;
export type CreateEquipmentItemApiArg = {
  orgId: string;
  body: {
    name: string;
    tagNumber?: string | null;
    category?: string | null;
    photoUrl?: string | null;
    status?: EquipmentStatus;
    holderId?: string | null;
    id?: string;
  };
};
export type GetEquipmentItemApiResponse =
  /** status 200 Success */ EquipmentItem;
export type GetEquipmentItemApiArg = {
  orgId: string;
  itemId: string;
};
export type UpdateEquipmentItemApiResponse =
  /** status 200 Success */ EquipmentItem;
export type UpdateEquipmentItemApiArg = {
  orgId: string;
  itemId: string;
  body: {
    name?: string;
    tagNumber?: string | null;
    category?: string | null;
    photoUrl?: string | null;
    status?: EquipmentStatus;
    holderId?: string | null;
  };
};
export type DeleteEquipmentItemApiResponse = unknown;
export type DeleteEquipmentItemApiArg = {
  orgId: string;
  itemId: string;
};
export type ListEquipmentEventsApiResponse = /** status 200 Success */ {
  items: EquipmentEvent[];
  nextCursor: string | null;
};
export type ListEquipmentEventsApiArg = {
  orgId: string;
  itemId: string;
  cursor?: string;
  limit?: number;
};
export type ListEventsApiResponse = /** status 200 Success */ {
  items: CalendarEvent[];
  nextCursor: string | null;
};
export type ListEventsApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
  /** All-day events are compared with its local date and time. */
  from?: string;
  /** All-day events are compared with its local date and time. */
  to?: string;
};
export type CreateEventApiResponse = /** status 201 Success */ CalendarEvent;
export type CreateEventApiArg = {
  orgId: string;
  body: {
    title: string;
    startAt?: string;
    endAt?: string;
    allDay?: {
      startDate: string;
      endDate: string;
    } | null;
    attendeeIds?: string[];
    roomId?: string | null;
    location?: string | null;
    remindMinutes?: number | null;
    recurrence?: {
      /** The id of a later occurrence is the UUIDv5 of its index in this namespace. */
      seriesId?: string;
      frequency: RecurrenceFrequency;
      /** The last date on which an occurrence may start. */
      until: string;
    } | null;
    id?: string;
    /** The zone in which the event repeats. Defaults to that of the org. */
    timeZone?: string;
  };
};
export type GetEventApiResponse = /** status 200 Success */ CalendarEvent;
export type GetEventApiArg = {
  orgId: string;
  eventId: string;
};
export type UpdateEventApiResponse = /** status 200 Success */ CalendarEvent;
export type UpdateEventApiArg = {
  orgId: string;
  eventId: string;
  body: {
    title?: string;
    startAt?: string;
    endAt?: string;
    allDay?: {
      startDate: string;
      endDate: string;
    } | null;
    attendeeIds?: string[];
    roomId?: string | null;
    location?: string | null;
    remindMinutes?: number | null;
    recurrence?: {
      /** The id of a later occurrence is the UUIDv5 of its index in this namespace. */
      seriesId?: string;
      frequency: RecurrenceFrequency;
      /** The last date on which an occurrence may start. */
      until: string;
    } | null;
  };
};
export type DeleteEventApiResponse = unknown;
export type DeleteEventApiArg = {
  orgId: string;
  eventId: string;
};
export type RespondToEventApiResponse = /** status 200 Success */ CalendarEvent;
export type RespondToEventApiArg = {
  orgId: string;
  eventId: string;
  body: {
    response: "accepted" | "declined";
  };
};
export type ExportEventApiResponse = /** status 200 Success */ string;
export type ExportEventApiArg = {
  orgId: string;
  eventId: string;
};
export type UpdateFollowingEventsApiResponse =
  /** status 200 Success */ CalendarEvent;
export type UpdateFollowingEventsApiArg = {
  orgId: string;
  eventId: string;
  body: {
    title?: string;
    startAt?: string;
    endAt?: string;
    allDay?: {
      startDate: string;
      endDate: string;
    } | null;
    attendeeIds?: string[];
    roomId?: string | null;
    location?: string | null;
    remindMinutes?: number | null;
    recurrence?: {
      /** The id of a later occurrence is the UUIDv5 of its index in this namespace. */
      seriesId?: string;
      frequency: RecurrenceFrequency;
      /** The last date on which an occurrence may start. */
      until: string;
    } | null;
  };
};
export type DeleteFollowingEventsApiResponse = unknown;
export type DeleteFollowingEventsApiArg = {
  orgId: string;
  eventId: string;
};
export type RespondToFollowingEventsApiResponse =
  /** status 200 Success */ CalendarEvent;
export type RespondToFollowingEventsApiArg = {
  orgId: string;
  eventId: string;
  body: {
    response: "accepted" | "declined";
  };
};
export type ExportFollowingEventsApiResponse = /** status 200 Success */ string;
export type ExportFollowingEventsApiArg = {
  orgId: string;
  eventId: string;
};
export type ListBusyMembersApiResponse = /** status 200 Success */ {
  userIds: string[];
  /** Of the first conflicting occurrence. */
  firstDate: string | null;
};
export type ListBusyMembersApiArg = {
  orgId: string;
  userIds: string;
  from: string;
  to: string;
  frequency?: RecurrenceFrequency;
  /** With `frequency`, repeats the range. */
  until?: string;
  /** Defaults to that of the org. */
  timeZone?: string;
  /** An event that the caller owns. With `frequency`, its following occurrences too. */
  excludedEventId?: string;
};
export type ExportRosterApiResponse = /** status 200 Success */ Blob;
export type ExportRosterApiArg = {
  orgId: string;
  /** Defaults to the caller’s. */
  language?: Language;
};
export type ExportDailyAttendanceApiResponse = /** status 200 Success */ Blob;
export type ExportDailyAttendanceApiArg = {
  orgId: string;
  /** Defaults to the caller’s. */
  language?: Language;
  date: string;
  /** Includes its sub-departments. */
  departmentId?: string;
};
export type ExportMonthlyAttendanceApiResponse = /** status 200 Success */ Blob;
export type ExportMonthlyAttendanceApiArg = {
  orgId: string;
  /** Defaults to the caller’s. */
  language?: Language;
  month: string;
  /** Includes its sub-departments. */
  departmentId?: string;
};
export type ExportPayrollApiResponse = /** status 200 Success */ Blob;
export type ExportPayrollApiArg = {
  orgId: string;
  /** Defaults to the caller’s. */
  language?: Language;
  month: string;
};
export type ExportApprovalRequestsApiResponse = /** status 200 Success */ Blob;
export type ExportApprovalRequestsApiArg = {
  orgId: string;
  /** Defaults to the caller’s. */
  language?: Language;
  month?: string;
};
export type ExportCustomersApiResponse = /** status 200 Success */ Blob;
export type ExportCustomersApiArg = {
  orgId: string;
  /** Defaults to the caller’s. */
  language?: Language;
};
export type ExportLedgerApiResponse = /** status 200 Success */ Blob;
export type ExportLedgerApiArg = {
  orgId: string;
  /** Defaults to the caller’s. */
  language?: Language;
};
export type ListFileItemsApiResponse = /** status 200 Success */ {
  items: {
    id: string;
    orgId: string;
    parentId: string | null;
    name: string;
    isFolder: boolean;
    url: string | null;
    mime: string | null;
    size: number;
    attachment: Attachment | null;
    childCount: number;
    version: number;
    updatedBy: string;
    lastEditor: UserSummary;
    updatedAt: string;
    match?: FileMatch;
  }[];
  nextCursor: string | null;
  /** From the top level to `parentId`. */
  path: PathSegment[];
};
export type ListFileItemsApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
  searchText?: string;
  /** Absent for the top level. A search covers every level. */
  parentId?: string;
  sortBy?: "name" | "updatedAt" | "size";
};
export type CreateFileItemApiResponse = /** status 201 Success */ FileItem;
export type CreateFileItemApiArg = {
  orgId: string;
  body: {
    id?: string;
    parentId?: string | null;
    /** Defaults to the name of the upload. */
    name?: string;
    isFolder?: boolean;
    /** An upload of the caller. */
    url?: string;
    /** The content of a new text file. */
    text?: string;
  };
};
export type GetFileItemApiResponse = /** status 200 Success */ FileItemDetail;
export type GetFileItemApiArg = {
  orgId: string;
  fileItemId: string;
};
export type UpdateFileItemApiResponse = /** status 200 Success */ FileItem;
export type UpdateFileItemApiArg = {
  orgId: string;
  fileItemId: string;
  body: {
    name?: string;
    parentId?: string | null;
  };
};
export type DeleteFileItemApiResponse = unknown;
export type DeleteFileItemApiArg = {
  orgId: string;
  fileItemId: string;
};
export type ListTrashedFileItemsApiResponse = /** status 200 Success */ {
  items: TrashedFileItem[];
  nextCursor: string | null;
};
export type ListTrashedFileItemsApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
};
export type RestoreFileItemApiResponse = /** status 200 Success */ FileItem;
export type RestoreFileItemApiArg = {
  orgId: string;
  fileItemId: string;
};
export type SaveFileTextApiResponse = /** status 200 Success */ FileItemDetail;
export type SaveFileTextApiArg = {
  orgId: string;
  fileItemId: string;
  body: {
    text: string;
    /** The version that the writer opened. */
    baseVersion: number;
    /** Consecutive saves with the same value never conflict. */
    editSessionId?: string;
  };
};
export type ListFileVersionsApiResponse = /** status 200 Success */ {
  items: FileVersion[];
  nextCursor: string | null;
};
export type ListFileVersionsApiArg = {
  orgId: string;
  fileItemId: string;
  cursor?: string;
  limit?: number;
};
export type GetFileVersionApiResponse =
  /** status 200 Success */ FileVersionDetail;
export type GetFileVersionApiArg = {
  orgId: string;
  fileItemId: string;
  version: number;
};
export type RestoreFileVersionApiResponse =
  /** status 200 Success */ FileItemDetail;
export type RestoreFileVersionApiArg = {
  orgId: string;
  fileItemId: string;
  version: number;
};
export type GetImportLayoutApiResponse = /** status 200 Success */ ImportLayout;
export type GetImportLayoutApiArg = {
  orgId: string;
  kind: ImportKind;
  /** An upload of this org: a CSV or .xlsx file. */
  fileId: string;
  /** Of a CSV file. Defaults to UTF-8. */
  encoding?: ImportEncoding;
  sheetIndex?: number;
  /** Counted from 1. 0 means that the sheet has no header. */
  headerRowNumber?: number;
};
export type PreviewImportApiResponse = /** status 200 Success */ ImportPreview;
export type PreviewImportApiArg = {
  orgId: string;
  kind: ImportKind;
  /** An upload of this org: a CSV or .xlsx file. */
  fileId: string;
  /** Of a CSV file. Defaults to UTF-8. */
  encoding?: ImportEncoding;
  sheetIndex?: number;
  /** Counted from 1. 0 means that the sheet has no header. */
  headerRowNumber?: number;
  dateOrder?: "dayFirst" | "monthFirst" | "yearFirst";
  decimalSeparator?: "point" | "comma";
  /** One target per column. Defaults to the proposed mapping. */
  mapping?: ImportColumnTarget[];
  /** For salary slips without a month column. */
  month?: string;
  cursor?: string;
  limit?: number;
  outcome?: ImportOutcome;
};
export type ApplyImportApiResponse = /** status 200 Success */ ImportCounts;
export type ApplyImportApiArg = {
  orgId: string;
  body: {
    kind: ImportKind;
    /** An upload of this org: a CSV or .xlsx file. */
    fileId: string;
    /** Of a CSV file. Defaults to UTF-8. */
    encoding?: ImportEncoding;
    sheetIndex?: number;
    /** Counted from 1. 0 means that the sheet has no header. */
    headerRowNumber?: number;
    dateOrder?: "dayFirst" | "monthFirst" | "yearFirst";
    decimalSeparator?: "point" | "comma";
    /** One target per column. Defaults to the proposed mapping. */
    mapping?: ImportColumnTarget[];
    /** For salary slips without a month column. */
    month?: string;
    /** Refuses the import unless it does what that preview showed. */
    expectedDigest?: string;
  };
};
export type ListInvitationsApiResponse = /** status 200 Success */ {
  items: Invitation[];
  nextCursor: string | null;
  totalCount: number;
};
export type ListInvitationsApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
  searchText?: string;
};
export type WithdrawInvitationApiResponse = unknown;
export type WithdrawInvitationApiArg = {
  orgId: string;
  invitationId: string;
};
export type ListOwnInvitationsApiResponse = /** status 200 Success */ {
  items: OwnInvitation[];
  nextCursor: string | null;
};
export type ListOwnInvitationsApiArg = {
  cursor?: string;
  limit?: number;
};
export type AcceptInvitationApiResponse = /** status 200 Success */ Org;
export type AcceptInvitationApiArg = {
  invitationId: string;
};
export type DeclineInvitationApiResponse = unknown;
export type DeclineInvitationApiArg = {
  invitationId: string;
};
export type UploadFileApiResponse = /** status 201 Success */ Attachment;
export type UploadFileApiArg = {
  body: {
    id?: string;
    /** Absent for an avatar. */
    orgId?: string;
    fileName: string;
    /** Stores an image byte for byte, with its metadata. */
    keepOriginal?: string;
    file: Blob;
  };
};
export type DownloadFileApiResponse = /** status 200 Success */ Blob;
export type DownloadFileApiArg = {
  mediaId: string;
};
export type DownloadThumbnailApiResponse = /** status 200 Success */ Blob;
export type DownloadThumbnailApiArg = {
  mediaId: string;
};
export type GetFileTextApiResponse = /** status 200 Success */ TextContent;
export type GetFileTextApiArg = {
  orgId: string;
  mediaId: string;
};
export type GetInlineImageApiResponse = /** status 200 Success */ {
  dataUri: string;
};
export type GetInlineImageApiArg = {
  orgId: string;
  mediaId: string;
};
export type ListMembersApiResponse = /** status 200 Success */ {
  items: Member[];
  nextCursor: string | null;
  totalCount: number;
};
export type ListMembersApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
  searchText?: string;
  role?: Role;
  /** Includes its sub-departments. */
  departmentId?: string;
  /** `left` is for admins. */
  status?: "active" | "left";
};
export type GetMemberApiResponse = /** status 200 Success */ Member;
export type GetMemberApiArg = {
  orgId: string;
  userId: string;
};
export type UpdateMemberApiResponse = /** status 200 Success */ Member;
export type UpdateMemberApiArg = {
  orgId: string;
  userId: string;
  body: {
    role?: Role;
    departmentId?: string | null;
    position?: string | null;
  };
};
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = {
  orgId: string;
  userId: string;
  /** Defaults to the owner. */
  successorId?: string;
};
export type ListMemberHoldingsApiResponse = /** status 200 Success */ {
  holdings: Holding[];
};
export type ListMemberHoldingsApiArg = {
  orgId: string;
  userId: string;
};
export type ReinstateMemberApiResponse = unknown;
export type ReinstateMemberApiArg = {
  orgId: string;
  userId: string;
};
export type LeaveOrgApiResponse = unknown;
export type LeaveOrgApiArg = {
  orgId: string;
};
export type TransferOwnershipApiResponse = unknown;
export type TransferOwnershipApiArg = {
  orgId: string;
  body: {
    userId: string;
  };
};
export type ListNotesApiResponse = /** status 200 Success */ {
  items: Note[];
  nextCursor: string | null;
};
export type ListNotesApiArg = {
  cursor?: string;
  limit?: number;
  searchText?: string;
  tag?: string;
};
export type CreateNoteApiResponse = /** status 201 Success */ Note;
export type CreateNoteApiArg = {
  body: {
    title?: string;
    body?: string;
    tags?: string[];
    /** Consecutive saves with the same value never conflict. */
    editSessionId?: string;
    id?: string;
  };
};
export type GetNoteApiResponse = /** status 200 Success */ Note;
export type GetNoteApiArg = {
  noteId: string;
};
export type UpdateNoteApiResponse = /** status 200 Success */ {
  id: string;
  userId: string;
  title: string;
  body: string;
  tags: string[];
  version: number;
  /** Holds text that a concurrent edit overwrote. Saving clears it. */
  isConflictCopy: boolean;
  updatedAt: string;
  /** The note that keeps the text that this request overwrote. */
  conflictCopyId: string | null;
};
export type UpdateNoteApiArg = {
  noteId: string;
  body: {
    title?: string;
    body?: string;
    tags?: string[];
    /** Consecutive saves with the same value never conflict. */
    editSessionId?: string;
    /** The `version` from which the editing session started. */
    baseVersion?: number;
  };
};
export type DeleteNoteApiResponse = unknown;
export type DeleteNoteApiArg = {
  noteId: string;
};
export type ListNoteTagsApiResponse = /** status 200 Success */ {
  items: {
    name: string;
  }[];
  nextCursor: string | null;
};
export type ListNoteTagsApiArg = {
  cursor?: string;
  limit?: number;
};
export type ShareNoteApiResponse = /** status 201 Success */ Message;
export type ShareNoteApiArg = {
  orgId: string;
  conversationId: string;
  body: {
    id?: string;
    title: string;
    text: string;
  };
};
export type ListNotificationsApiResponse = /** status 200 Success */ {
  items: Notification[];
  nextCursor: string | null;
};
export type ListNotificationsApiArg = {
  cursor?: string;
  limit?: number;
};
export type UpdateNotificationApiResponse = unknown;
export type UpdateNotificationApiArg = {
  notificationId: string;
  body: {
    isRead: boolean;
  };
};
export type GetInboxApiResponse = /** status 200 Success */ {
  unreadCount: number;
};
export type GetInboxApiArg = void;
export type MarkInboxReadApiResponse = unknown;
export type MarkInboxReadApiArg = {
  body: {
    readUntil: string;
  };
};
export type GetNotificationSettingsApiResponse =
  /** status 200 Success */ NotificationSettings;
export type GetNotificationSettingsApiArg = void;
export type UpdateNotificationSettingsApiResponse =
  /** status 200 Success */ NotificationSettings;
export type UpdateNotificationSettingsApiArg = {
  body: {
    mutedCategories?: NotificationCategory[];
    hasQuietHours?: boolean;
    quietStartTime?: string;
    quietEndTime?: string;
    showsMessageText?: boolean;
  };
};
export type SetPushTokenApiResponse = unknown;
export type SetPushTokenApiArg = {
  body: {
    pushToken: string;
    platform: DevicePlatform;
  };
};
export type ListOrgsApiResponse = /** status 200 Success */ {
  items: Org[];
  nextCursor: string | null;
};
export type ListOrgsApiArg = {
  cursor?: string;
  limit?: number;
};
export type CreateOrgApiResponse = /** status 201 Success */ Org;
export type CreateOrgApiArg = {
  body: {
    id?: string;
    name: string;
    type: OrgType;
    timeZone?: string;
    currencyCode?: string;
    regionCode?: string;
  };
};
export type JoinOrgApiResponse = /** status 200 Success */ Org;
export type JoinOrgApiArg = {
  body: {
    inviteCode: string;
  };
};
export type GetOrgApiResponse = /** status 200 Success */ Org;
export type GetOrgApiArg = {
  orgId: string;
};
export type UpdateOrgApiResponse = /** status 200 Success */ Org;
export type UpdateOrgApiArg = {
  orgId: string;
  body: {
    name?: string;
    logoUrl?: string | null;
    timeZone?: string;
    currencyCode?: string;
    regionCode?: string;
  };
};
export type DeleteOrgApiResponse = unknown;
export type DeleteOrgApiArg = {
  orgId: string;
  /** The org’s name, as confirmation. */
  name: string;
};
export type GetLocaleOptionsApiResponse =
  /** status 200 Success */ LocaleOptions;
export type GetLocaleOptionsApiArg = {
  language?: Language;
};
export type ReplaceInviteCodeApiResponse = /** status 200 Success */ Org;
export type ReplaceInviteCodeApiArg = {
  orgId: string;
};
export type ListOwnSalarySlipsApiResponse = /** status 200 Success */ {
  items: SalarySlip[];
  nextCursor: string | null;
};
export type ListOwnSalarySlipsApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
};
export type CreateSalarySlipApiResponse = /** status 201 Success */ SalarySlip;
export type CreateSalarySlipApiArg = {
  orgId: string;
  body: {
    grossCents: number;
    deductionsCents?: number;
    /** Empty, or sums to `grossCents`. */
    grossItems?: SalaryItem[];
    /** Empty, or sums to `deductionsCents`. */
    deductionItems?: SalaryItem[];
    id?: string;
    userId: string;
    month: string;
  };
};
export type GetSalarySlipApiResponse = /** status 200 Success */ SalarySlip;
export type GetSalarySlipApiArg = {
  orgId: string;
  slipId: string;
};
export type UpdateSalarySlipApiResponse = /** status 200 Success */ SalarySlip;
export type UpdateSalarySlipApiArg = {
  orgId: string;
  slipId: string;
  body: {
    grossCents?: number;
    deductionsCents?: number;
    /** Empty, or sums to `grossCents`. */
    grossItems?: SalaryItem[];
    /** Empty, or sums to `deductionsCents`. */
    deductionItems?: SalaryItem[];
  };
};
export type DeleteSalarySlipApiResponse = unknown;
export type DeleteSalarySlipApiArg = {
  orgId: string;
  slipId: string;
};
export type GetPayrollApiResponse = /** status 200 Success */ {
  latestMonth: PayrollMonth | null;
};
export type GetPayrollApiArg = {
  orgId: string;
};
export type GetPayrollMonthApiResponse = /** status 200 Success */ PayrollMonth;
export type GetPayrollMonthApiArg = {
  orgId: string;
  month: string;
};
export type ListPayrollSlipsApiResponse = /** status 200 Success */ {
  items: PayrollSlip[];
  nextCursor: string | null;
};
export type ListPayrollSlipsApiArg = {
  orgId: string;
  month: string;
  cursor?: string;
  limit?: number;
  searchText?: string;
};
export type GetOwnSalarySlipApiResponse = /** status 200 Success */ SalarySlip;
export type GetOwnSalarySlipApiArg = {
  orgId: string;
  month: string;
};
export type CopyPayrollMonthApiResponse =
  /** status 200 Success */ PayrollMonth;
export type CopyPayrollMonthApiArg = {
  orgId: string;
  month: string;
};
export type PublishPayrollMonthApiResponse =
  /** status 200 Success */ PayrollMonth;
export type PublishPayrollMonthApiArg = {
  orgId: string;
  month: string;
};
export type GetPdfViewerAssetApiResponse = /** status 200 Success */ Blob;
export type GetPdfViewerAssetApiArg = {
  directory: string;
  fileName: string;
};
export type GetSiteHomePageApiResponse = /** status 200 Success */ string;
export type GetSiteHomePageApiArg = {
  slug: string;
  previewToken?: string;
};
export type GetSiteBoardPageApiResponse = /** status 200 Success */ string;
export type GetSiteBoardPageApiArg = {
  slug: string;
  previewToken?: string;
  cursor?: string;
  result?: "posted" | "unreviewed";
};
export type SubmitSitePostApiResponse = unknown;
export type SubmitSitePostApiArg = {
  slug: string;
  body: {
    authorName?: string;
    text?: string;
    /** The honeypot. It must be empty. */
    website?: string;
  };
};
export type GetSiteImageApiResponse = /** status 200 Success */ Blob;
export type GetSiteImageApiArg = {
  slug: string;
  mediaId: string;
  previewToken?: string;
  size?: "full" | "thumbnail";
};
export type GetSiteAssetApiResponse = /** status 200 Success */ Blob;
export type GetSiteAssetApiArg = {
  fileName:
    | "layout.css"
    | "sections.css"
    | "board.css"
    | "inter-latin.woff2"
    | "inter-latin-ext.woff2";
};
export type ListJobOpeningsApiResponse = /** status 200 Success */ {
  items: JobOpening[];
  nextCursor: string | null;
  openCount: number;
};
export type ListJobOpeningsApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
};
export type CreateJobOpeningApiResponse = /** status 201 Success */ JobOpening;
export type CreateJobOpeningApiArg = {
  orgId: string;
  body: {
    id?: string;
    title: string;
    headcount: number;
    open?: boolean;
  };
};
export type GetJobOpeningApiResponse = /** status 200 Success */ JobOpening;
export type GetJobOpeningApiArg = {
  orgId: string;
  openingId: string;
};
export type UpdateJobOpeningApiResponse = /** status 200 Success */ JobOpening;
export type UpdateJobOpeningApiArg = {
  orgId: string;
  openingId: string;
  body: {
    title?: string;
    headcount?: number;
    open?: boolean;
  };
};
export type DeleteJobOpeningApiResponse = unknown;
export type DeleteJobOpeningApiArg = {
  orgId: string;
  openingId: string;
};
export type ListCandidatesApiResponse = /** status 200 Success */ {
  items: Candidate[];
  nextCursor: string | null;
};
export type ListCandidatesApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
  searchText?: string;
  openingId?: string;
  stage?: CandidateStage;
  minRating?: number;
};
export type CreateCandidateApiResponse = /** status 201 Success */ Candidate;
export type CreateCandidateApiArg = {
  orgId: string;
  body: {
    name: string;
    phone?: string | null;
    resumeUrl?: string | null;
    stage?: CandidateStage;
    rating?: number | null;
    notes?: string;
    id?: string;
    openingId: string;
  };
};
export type GetCandidateApiResponse = /** status 200 Success */ Candidate;
export type GetCandidateApiArg = {
  orgId: string;
  candidateId: string;
};
export type UpdateCandidateApiResponse = /** status 200 Success */ Candidate;
export type UpdateCandidateApiArg = {
  orgId: string;
  candidateId: string;
  body: {
    name?: string;
    phone?: string | null;
    resumeUrl?: string | null;
    stage?: CandidateStage;
    rating?: number | null;
    notes?: string;
  };
};
export type DeleteCandidateApiResponse = unknown;
export type DeleteCandidateApiArg = {
  orgId: string;
  candidateId: string;
};
export type ListClaimablePacketsApiResponse = /** status 200 Success */ {
  items: RedPacket[];
  nextCursor: string | null;
  totalCount: number;
};
export type ListClaimablePacketsApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
};
export type CreateRedPacketApiResponse =
  /** status 201 Success */ RedPacketDetail;
export type CreateRedPacketApiArg = {
  orgId: string;
  body: {
    id?: string;
    conversationId: string;
    totalCents: number;
    count: number;
    mode: RedPacketMode;
    greeting?: string;
  };
};
export type GetRedPacketApiResponse = /** status 200 Success */ RedPacketDetail;
export type GetRedPacketApiArg = {
  orgId: string;
  redPacketId: string;
};
export type ClaimRedPacketApiResponse = /** status 201 Success */ {
  amountCents: number;
};
export type ClaimRedPacketApiArg = {
  orgId: string;
  redPacketId: string;
};
export type ListRemindersApiResponse = /** status 200 Success */ {
  items: EventSummary[];
  nextCursor: string | null;
};
export type ListRemindersApiArg = {
  cursor?: string;
  limit?: number;
};
export type ListRoomsApiResponse = /** status 200 Success */ {
  items: Room[];
  nextCursor: string | null;
};
export type ListRoomsApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
};
export type CreateRoomApiResponse = /** status 201 Success */ Room;
export type CreateRoomApiArg = {
  orgId: string;
  body: {
    name: string;
    capacity: number;
    id?: string;
  };
};
export type UpdateRoomApiResponse = /** status 200 Success */ Room;
export type UpdateRoomApiArg = {
  orgId: string;
  roomId: string;
  body: {
    name?: string;
    capacity?: number;
  };
};
export type DeleteRoomApiResponse = unknown;
export type DeleteRoomApiArg = {
  orgId: string;
  roomId: string;
};
export type ListRoomBookingsApiResponse = /** status 200 Success */ {
  items: RoomBooking[];
  nextCursor: string | null;
};
export type ListRoomBookingsApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
  from: string;
  to: string;
};
export type SearchOrgApiResponse = /** status 200 Success */ {
  groups: SearchGroup[];
};
export type SearchOrgApiArg = {
  orgId: string;
  searchText: string;
};
export type SearchRecordsApiResponse = /** status 200 Success */ {
  items: SearchResult[];
  nextCursor: string | null;
};
export type SearchRecordsApiArg = {
  orgId: string;
  type: SearchType;
  cursor?: string;
  limit?: number;
  searchText: string;
  /** Limits messages to one conversation. */
  conversationId?: string;
};
export type GetHealthApiResponse = /** status 200 Success */ {
  status: string;
};
export type GetHealthApiArg = void;
export type ListTasksApiResponse = /** status 200 Success */ {
  items: Task[];
  nextCursor: string | null;
};
export type ListTasksApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
  scope?: "all" | "assigned" | "created";
  /** Applies to the scopes `assigned` and `created`. */
  progress?: "open" | "finished";
};
export type CreateTaskApiResponse = /** status 201 Success */ Task;
export type CreateTaskApiArg = {
  orgId: string;
  body: {
    title: string;
    description?: string;
    assigneeIds: string[];
    /** Whether one assignee completes the task, or each must. */
    completionMode?: "any" | "all";
    dueAt?: string | null;
    attachments?: {
      url: string;
    }[];
    id?: string;
  };
};
export type GetTaskApiResponse = /** status 200 Success */ Task;
export type GetTaskApiArg = {
  orgId: string;
  taskId: string;
};
export type UpdateTaskApiResponse = /** status 200 Success */ Task;
export type UpdateTaskApiArg = {
  orgId: string;
  taskId: string;
  body: {
    title?: string;
    description?: string;
    assigneeIds?: string[];
    /** Whether one assignee completes the task, or each must. */
    completionMode?: "any" | "all";
    dueAt?: string | null;
    attachments?: {
      url: string;
    }[];
    status?: TaskStatus;
  };
};
export type DeleteTaskApiResponse = unknown;
export type DeleteTaskApiArg = {
  orgId: string;
  taskId: string;
};
export type ListTaskCommentsApiResponse = /** status 200 Success */ {
  items: TaskComment[];
  nextCursor: string | null;
};
export type ListTaskCommentsApiArg = {
  orgId: string;
  taskId: string;
  cursor?: string;
  limit?: number;
};
export type CreateTaskCommentApiResponse =
  /** status 201 Success */ TaskComment;
export type CreateTaskCommentApiArg = {
  orgId: string;
  taskId: string;
  body: {
    text: string;
    id?: string;
  };
};
export type UpdateTaskCommentApiResponse =
  /** status 200 Success */ TaskComment;
export type UpdateTaskCommentApiArg = {
  orgId: string;
  taskId: string;
  commentId: string;
  body: {
    text: string;
  };
};
export type DeleteTaskCommentApiResponse = unknown;
export type DeleteTaskCommentApiArg = {
  orgId: string;
  taskId: string;
  commentId: string;
};
export type GetWalletApiResponse = /** status 200 Success */ Wallet;
export type GetWalletApiArg = {
  orgId: string;
};
export type GetMonthlyTotalsApiResponse = /** status 200 Success */ {
  months: MonthlyTotal[];
};
export type GetMonthlyTotalsApiArg = {
  orgId: string;
  lastMonth: string;
  /** Defaults to the org’s. */
  timeZone?: string;
};
export type ListLedgerEntriesApiResponse = /** status 200 Success */ {
  items: LedgerEntry[];
  nextCursor: string | null;
};
export type ListLedgerEntriesApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
  /** `waiting` lists the entries that the caller can confirm or decline. */
  scope?: "all" | "waiting";
  category?: "transfer" | "packet" | "salary";
  direction?: LedgerDirection;
  state?: LedgerEntryState;
  month?: string;
  /** For `month`. Defaults to the org’s. */
  timeZone?: string;
};
export type CreateTransferApiResponse = /** status 201 Success */ LedgerEntry;
export type CreateTransferApiArg = {
  orgId: string;
  body: {
    id?: string;
    kind: "pay" | "collect";
    counterpartyId: string;
    amountCents: number;
    memo?: string;
  };
};
export type GetLedgerEntryApiResponse = /** status 200 Success */ LedgerEntry;
export type GetLedgerEntryApiArg = {
  orgId: string;
  entryId: string;
};
export type SetTransferStateApiResponse = /** status 200 Success */ LedgerEntry;
export type SetTransferStateApiArg = {
  orgId: string;
  entryId: string;
  body: {
    state: "confirmed" | "declined" | "cancelled";
  };
};
export type ListOpenCollectionsApiResponse = /** status 200 Success */ {
  items: Collection[];
  nextCursor: string | null;
};
export type ListOpenCollectionsApiArg = {
  orgId: string;
  cursor?: string;
  limit?: number;
};
export type CreateCollectionApiResponse =
  /** status 201 Success */ CollectionDetail;
export type CreateCollectionApiArg = {
  orgId: string;
  body: {
    id?: string;
    payerIds: string[];
    amountCents: number;
    /** Whether each payer owes `amountCents`, or an even share of it. */
    mode?: "each" | "split";
    /** With mode `split`, the caller bears a share too. */
    includesCollector?: boolean;
    memo?: string;
  };
};
export type GetCollectionApiResponse =
  /** status 200 Success */ CollectionDetail;
export type GetCollectionApiArg = {
  orgId: string;
  collectionId: string;
};
export type RemindPayersApiResponse = unknown;
export type RemindPayersApiArg = {
  orgId: string;
  collectionId: string;
};
export type CancelCollectionApiResponse = unknown;
export type CancelCollectionApiArg = {
  orgId: string;
  collectionId: string;
};
export type GetWebsiteApiResponse = /** status 200 Success */ Website;
export type GetWebsiteApiArg = {
  orgId: string;
};
export type UpdateWebsiteApiResponse = /** status 200 Success */ Website;
export type UpdateWebsiteApiArg = {
  orgId: string;
  body: {
    slug?: string;
    title?: string;
    intro?: string;
    logoUrl?: string | null;
    accentColor?: string;
    language?: Language;
    sections?: {
      id?: string;
      heading: string;
      bodyMarkdown: string;
    }[];
    published?: boolean;
    reviewsPosts?: boolean;
  };
};
export type GetSlugAvailabilityApiResponse = /** status 200 Success */ {
  isAvailable: boolean;
};
export type GetSlugAvailabilityApiArg = {
  orgId: string;
  slug: string;
};
export type CreateWebsitePreviewApiResponse =
  /** status 201 Success */ WebsitePreview;
export type CreateWebsitePreviewApiArg = {
  orgId: string;
};
export type Language = "en" | "zh";
export type User = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  email: string | null;
  phone: string | null;
  language: Language;
  createdAt: string;
};
export type FieldError = {
  field: string;
  code: string;
  detail: string;
};
export type Problem = {
  status: number;
  code: string;
  detail: string;
  errors?: FieldError[];
  retryAfterSeconds?: number;
  /** Values for the message that a client shows for `code`. */
  params?: {
    [key: string]: string | number;
  };
};
export type OrgType = "company" | "association" | "school" | "family";
export type AccountDeletionPlan = {
  orgsToTransfer: {
    id: string;
    name: string;
    type: OrgType;
    logoUrl: string | null;
  }[];
  orgsToDelete: {
    id: string;
    name: string;
    type: OrgType;
    logoUrl: string | null;
  }[];
};
export type ApprovalFieldType =
  "text" | "number" | "date" | "time" | "money" | "choice" | "attachment";
export type ApprovalField = {
  key: string;
  label: string;
  type: ApprovalFieldType;
  isRequired: boolean;
  options: string[];
  /** By option. Without it an option is its own label. */
  optionLabels?: {
    [key: string]: string;
  };
};
export type ApprovalTemplateKind = "leave" | "correction";
export type UserSummary = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
};
export type ApprovalTemplate = {
  id: string;
  orgId: string;
  name: string;
  fields: ApprovalField[];
  kind: ApprovalTemplateKind | null;
  approverChain: ("department_head" | string)[];
  /** One per step. Null stands for the requester’s department head. */
  approvers: (UserSummary | null)[];
  isArchived: boolean;
  /** Deleting a used template archives it. */
  isUsed: boolean;
};
export type ApprovalTemplateDetail = {
  id: string;
  orgId: string;
  name: string;
  fields: ApprovalField[];
  kind: ApprovalTemplateKind | null;
  approverChain: ("department_head" | string)[];
  /** One per step. Null stands for the requester’s department head. */
  approvers: (UserSummary | null)[];
  isArchived: boolean;
  /** Deleting a used template archives it. */
  isUsed: boolean;
  /** The chain of a request that the caller submits now. */
  resolvedApprovers: UserSummary[];
};
export type Attachment = {
  id: string;
  url: string;
  name: string;
  mime: string;
  size: number;
  /** Set for an image with `{url}/thumbnail`. */
  width: number | null;
  height: number | null;
  /** An image whose metadata has been removed. */
  isPhoto: boolean;
};
export type ApprovalHistoryEntry = {
  userId: string;
  user: UserSummary;
  /** `escalate` means that `user` left the org while it was their turn. */
  action:
    "approve" | "reject" | "withdraw" | "reassign" | "escalate" | "revoke";
  comment: string;
  newApprover: UserSummary | null;
  at: string;
};
export type ApprovalPayment = {
  payer: UserSummary;
  amountCents: number;
  state: "pending" | "confirmed";
  at: string;
};
export type ApprovalRequest = {
  id: string;
  orgId: string;
  templateId: string;
  templateName: string;
  templateKind: ApprovalTemplateKind | null;
  requesterId: string;
  requester: UserSummary;
  requesterPosition: string | null;
  fields: ApprovalField[];
  values: {
    [key: string]: string | number | Attachment[];
  };
  approverChain: string[];
  approvers: UserSummary[];
  step: number;
  state: "pending" | "approved" | "rejected" | "withdrawn";
  history: ApprovalHistoryEntry[];
  hasPayment: boolean;
  /** Only for the payer and the requester. */
  payment: ApprovalPayment | null;
  createdAt: string;
  canDecide: boolean;
  canWithdraw: boolean;
  canReassign: boolean;
  canResubmit: boolean;
  canRevoke: boolean;
  canPay: boolean;
};
export type LedgerDirection = "in" | "out";
export type LedgerEntryState =
  "pending" | "confirmed" | "declined" | "cancelled";
export type LedgerEntry = {
  id: string;
  orgId: string;
  userId: string;
  kind:
    | "collect"
    | "pay"
    | "packet_sent"
    | "packet_claimed"
    | "packet_refund"
    | "salary";
  direction: LedgerDirection;
  amountCents: number;
  counterpartyId: string | null;
  counterparty: UserSummary | null;
  memo: string;
  at: string;
  state: LedgerEntryState;
  closedAt: string | null;
  /** On both entries of a payment or request: the initiator’s entry id. */
  transferId: string | null;
  collectionId: string | null;
  redPacketId: string | null;
  salaryMonth: string | null;
  isAdjustment: boolean;
  canDecide: boolean;
  canCancel: boolean;
};
export type ArticleSummary = {
  id: string;
  orgId: string;
  title: string;
  excerpt: string;
  coverUrl: string | null;
  authorId: string;
  author: UserSummary;
  /** Null for a draft. */
  publishedAt: string | null;
  isPinned: boolean;
  updatedAt: string;
  canEdit: boolean;
};
export type Article = {
  id: string;
  orgId: string;
  title: string;
  excerpt: string;
  coverUrl: string | null;
  authorId: string;
  author: UserSummary;
  /** Null for a draft. */
  publishedAt: string | null;
  isPinned: boolean;
  updatedAt: string;
  canEdit: boolean;
  bodyMarkdown: string;
};
export type AttendanceRule = {
  lat: number;
  lng: number;
  name: string;
  startTime: string;
  /** On the next day when it is before `startTime`. */
  endTime: string;
  radiusM: number;
  /** ISO weekday numbers: Monday is 1. */
  workingWeekdays: number[];
  id: string;
  orgId: string;
  isDefault: boolean;
  /** Ignored for the default rule. Any other needs at least one. */
  departmentIds: string[];
};
export type CalendarException = {
  date: string;
  type: "holiday" | "workday";
  name: string;
  id: string;
  orgId: string;
};
export type AttendanceRuleTerms = {
  lat: number;
  lng: number;
  name: string;
  startTime: string;
  /** On the next day when it is before `startTime`. */
  endTime: string;
  radiusM: number;
  /** ISO weekday numbers: Monday is 1. */
  workingWeekdays: number[];
  id: string;
};
export type LeavePortion = "full" | "morning" | "afternoon";
export type DueTime = {
  at: string;
  /** `HH:mm:ss` in the org’s time zone. */
  localTime: string;
};
export type UpcomingShift = {
  date: string;
  rule: AttendanceRuleTerms;
  isWorkday: boolean;
  leavePortion: LeavePortion | null;
  dueTimes: {
    in: DueTime;
    out: DueTime;
  };
  /** Later check-ins belong to the next shift. */
  closesAt: string;
};
export type CheckInKind = "in" | "out";
export type CheckInResult = "normal" | "late" | "early" | "outside";
export type CheckIn = {
  id: string;
  orgId: string;
  userId: string;
  workDate: string;
  kind: CheckInKind;
  /** The captured time if `isOffline`. */
  at: string;
  /** `HH:mm:ss` in the org’s time zone. */
  localTime: string;
  receivedAt: string;
  /** Null on a full day’s leave. */
  dueAt: string | null;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  distanceM: number | null;
  radiusM: number;
  field: boolean;
  note: string | null;
  result: CheckInResult;
  isOffline: boolean;
  isMocked: boolean;
  isUnverified: boolean;
  isSuperseded: boolean;
  acceptedBy: UserSummary | null;
  /** Set for an approved correction, which has no position. */
  requestId: string | null;
  canAccept: boolean;
};
export type CheckInStatus = {
  /** The current shift, then later ones for offline use. Empty without a rule. */
  shifts: UpcomingShift[];
  /** Those of the current shift. */
  checkIns: CheckIn[];
};
export type AttendanceFlag =
  | "missing"
  | "outside"
  | "incomplete"
  | "late"
  | "early"
  | "unverified"
  | "field"
  | "leave"
  | "normal";
export type AttendanceDay = {
  date: string;
  isWorkday: boolean;
  leavePortion: LeavePortion | null;
  /** The most severe first. */
  flags: AttendanceFlag[];
  missingKinds: CheckInKind[];
  workedMinutes: number;
};
export type AttendanceCounts = {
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
export type AttendanceTotals = {
  dayCounts: AttendanceCounts;
  /** A half day counts as 0.5. */
  leaveDays: number;
  workedMinutes: number;
};
export type AttendanceMonth = {
  /** Omits dates on which the member had no rule. */
  days: AttendanceDay[];
  totals: AttendanceTotals;
  /** Set if the caller may request leave. */
  leaveTemplateId: string | null;
};
export type AttendanceDayDetail = {
  date: string;
  isWorkday: boolean;
  leavePortion: LeavePortion | null;
  /** The most severe first. */
  flags: AttendanceFlag[];
  missingKinds: CheckInKind[];
  workedMinutes: number;
  user: UserSummary;
  rule: AttendanceRuleTerms | null;
  calendarException: CalendarException | null;
  checkIns: CheckIn[];
  requests: ApprovalRequest[];
  /** Set for the caller’s own day if it has a problem. */
  suggestedCorrection: {
    templateId: string;
    values: {
      date: string;
      kind: CheckInKind;
      time: string;
    };
  } | null;
};
export type DailyAttendanceRow = {
  date: string;
  isWorkday: boolean;
  leavePortion: LeavePortion | null;
  /** The most severe first. */
  flags: AttendanceFlag[];
  missingKinds: CheckInKind[];
  workedMinutes: number;
  /** The id of `user`. */
  id: string;
  user: UserSummary;
  departmentName: string | null;
  section: "attention" | "field" | "leave" | "normal" | "expected";
  checkIns: CheckIn[];
};
export type MonthlyAttendanceRow = {
  dayCounts: AttendanceCounts;
  /** A half day counts as 0.5. */
  leaveDays: number;
  workedMinutes: number;
  /** The id of `user`. */
  id: string;
  user: UserSummary;
  departmentName: string | null;
};
export type AuditCategory =
  | "organization"
  | "membership"
  | "approvals"
  | "attendance"
  | "payroll"
  | "website"
  | "export";
export type LocalizedText = {
  en: string;
  zh: string;
};
export type AuditEntry = {
  id: string;
  actorId: string;
  actor: UserSummary;
  category: AuditCategory;
  action: string;
  recordId: string | null;
  summary: LocalizedText;
  createdAt: string;
};
export type SignInMethods = {
  email: boolean;
  phone: boolean;
};
export type Session = {
  token: string;
  user: User;
};
export type DevicePlatform = "ios" | "android" | "other";
export type MessageKind =
  "text" | "image" | "file" | "notice" | "note" | "red_packet";
export type NoticeCard = {
  kind: "notice";
  action: "created" | "renamed" | "added" | "removed" | "left";
  /** Members affected. `mentions` has the first few. */
  memberCount: number;
};
export type MessageCard =
  | NoticeCard
  | {
      kind: "note";
      title: string;
    }
  | {
      kind: "red_packet";
      redPacketId: string;
    };
export type Quote = {
  sequenceNumber: number;
  sender: UserSummary;
  kind: MessageKind;
  text: string;
  attachment: Attachment | null;
  isRecalled: boolean;
};
export type ReactionType =
  "like" | "love" | "smile" | "sad" | "done" | "question";
export type Reaction = {
  type: ReactionType;
  userIds: string[];
};
export type Message = {
  id: string;
  orgId: string;
  conversationId: string;
  senderId: string;
  sender: UserSummary;
  clientId: string;
  sequenceNumber: number;
  revision: number;
  kind: MessageKind;
  text: string;
  attachment: Attachment | null;
  card: MessageCard | null;
  quoteId: string | null;
  quote: Quote | null;
  mentions: UserSummary[];
  reactions: Reaction[];
  sentAt: string;
  editedAt: string | null;
  isRecalled: boolean;
  /** The server sets `sent`. */
  status: "pending" | "sent" | "failed";
};
export type Conversation = {
  id: string;
  orgId: string;
  kind: "direct" | "group";
  title: string | null;
  memberIds: string[];
  /** Up to 3 other participants. */
  peers: UserSummary[];
  managerId: string | null;
  lastMessage: Message | null;
  lastMessageAt: string;
  lastText: string;
  /** The first message the caller may read. */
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
export type MessagePage = {
  items: Message[];
  nextCursor: string | null;
  revision: number;
  lastSequenceNumber: number;
};
export type CircleComment = {
  id: string;
  authorId: string;
  author: UserSummary;
  text: string;
  createdAt: string;
  canEdit: boolean;
  canDelete: boolean;
  postId: string;
};
export type CirclePost = {
  id: string;
  authorId: string;
  author: UserSummary;
  text: string;
  createdAt: string;
  canEdit: boolean;
  canDelete: boolean;
  orgId: string;
  imageUrls: string[];
  likeIds: string[];
  commentCount: number;
  /** The last few, oldest first. */
  recentComments: CircleComment[];
  /** By the caller. For an admin, by anyone. */
  isReported: boolean;
};
export type CommunityBoard = {
  /** The caller’s read mark. */
  lastReadAt: string | null;
  /** Posts created after `lastReadAt`. */
  newPostCount: number;
  unreviewedPostCount: number;
};
export type CommunityPost = {
  id: string;
  orgId: string;
  authorName: string;
  text: string;
  hidden: boolean;
  /** Implies `hidden`. Any update clears it. */
  awaitsReview: boolean;
  createdAt: string;
};
export type CustomerNoteKind = "call" | "visit" | "message" | "email" | "other";
export type CustomerNote = {
  id: string;
  customerId: string;
  kind: CustomerNoteKind;
  text: string;
  at: string;
  userId: string;
  user: UserSummary;
  canEdit: boolean;
  canDelete: boolean;
};
export type Customer = {
  id: string;
  orgId: string;
  name: string;
  company: string | null;
  /** E.164, with `;ext=` before an extension, or text that could not be parsed. */
  phone: string | null;
  email: string | null;
  tags: string[];
  ownerId: string;
  owner: UserSummary;
  /** The 3 newest entries of the contact log. */
  notes: CustomerNote[];
  canEdit: boolean;
};
export type ContactImportResult = {
  addedCount: number;
  skippedCount: number;
};
export type ImportedContact = {
  name: string;
  company?: string | null;
  phone?: string | null;
  email?: string | null;
};
export type CustomerBook = {
  /** The customers that the caller can read. Adding one requires `all`. */
  scope: "all" | "own" | "none";
  customerCount: number;
};
export type CustomerBookAccess = {
  isLimited: boolean;
  members: UserSummary[];
};
export type Department = {
  id: string;
  orgId: string;
  name: string;
  parentId: string | null;
  headId: string | null;
  head: UserSummary | null;
  /** Active members, excluding sub-departments. */
  directMemberCount: number;
};
export type Device = {
  id: string;
  userId: string;
  name: string;
  platform: DevicePlatform;
  lastSeenAt: string;
  isCurrent: boolean;
};
export type TrainingRecord = {
  id: string;
  orgId: string;
  userId: string;
  user: UserSummary;
  title: string;
  date: string;
  hours: number;
};
export type PerformanceRecord = {
  id: string;
  orgId: string;
  userId: string;
  user: UserSummary;
  period: string;
  score: number;
  comment: string;
  createdAt: string;
};
export type Role = "admin" | "editor" | "member";
export type EmployeeStatus = "active" | "probation" | "left";
export type EmploymentType = "full" | "part" | "intern";
export type Employee = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  orgId: string;
  /** Equal to `id`. */
  userId: string;
  email: string | null;
  phone: string | null;
  role: Role;
  departmentId: string | null;
  departmentName: string | null;
  position: string | null;
  status: EmployeeStatus;
  joinedAt: string;
  leftAt: string | null;
  /** The caller may set the department and position. */
  canEdit: boolean;
  /** The caller may set the role, remove or reinstate. */
  canChangeAccess: boolean;
  /** Equal to `id`. */
  membershipId: string;
  hireDate: string;
  employmentType: EmploymentType;
};
export type Headcount = {
  totalCount: number;
  probationCount: number;
  countByType: {
    full: number;
    part: number;
    intern: number;
  };
};
export type EquipmentStatus = "available" | "issued" | "repair" | "retired";
export type EquipmentItem = {
  id: string;
  orgId: string;
  name: string;
  tagNumber: string | null;
  category: string | null;
  photoUrl: string | null;
  status: EquipmentStatus;
  holderId: string | null;
  holder: UserSummary | null;
  canEdit: boolean;
};
export type EquipmentEvent = {
  id: string;
  status: EquipmentStatus;
  holder: UserSummary | null;
  actor: UserSummary;
  at: string;
};
export type RecurrenceFrequency = "daily" | "weekly" | "monthly";
export type EventResponse = "pending" | "accepted" | "declined";
export type CalendarEvent = {
  id: string;
  orgId: string;
  title: string;
  startAt: string;
  endAt: string;
  allDay: {
    startDate: string;
    endDate: string;
  } | null;
  roomName: string | null;
  location: string | null;
  remindMinutes: number | null;
  recurrence: {
    /** The id of a later occurrence is the UUIDv5 of its index in this namespace. */
    seriesId: string;
    frequency: RecurrenceFrequency;
    /** The last date on which an occurrence may start. */
    until: string;
  } | null;
  occurrenceIndex: number;
  ownResponse: EventResponse;
  ownerId: string;
  owner: UserSummary;
  timeZone: string;
  roomId: string | null;
  /** Never includes the owner. */
  attendeeIds: string[];
  attendees: {
    user: UserSummary;
    response: EventResponse;
  }[];
  canEdit: boolean;
};
export type Excerpt = {
  text: string;
  isMatch: boolean;
}[];
export type PathSegment = {
  id: string;
  name: string;
};
export type FileMatch = {
  name: Excerpt;
  text: Excerpt | null;
  parentPath: PathSegment[];
};
export type FileItem = {
  id: string;
  orgId: string;
  parentId: string | null;
  name: string;
  isFolder: boolean;
  url: string | null;
  mime: string | null;
  size: number;
  attachment: Attachment | null;
  childCount: number;
  version: number;
  updatedBy: string;
  lastEditor: UserSummary;
  updatedAt: string;
};
export type TextContent = {
  status: "editable" | "too_large" | "not_utf8";
  /** The first 1 MB when too large; empty when not UTF-8. */
  text: string;
};
export type FileVersion = {
  id: string;
  version: number;
  attachment: Attachment;
  author: UserSummary;
  restoredVersion: number | null;
  createdAt: string;
};
export type FileItemDetail = {
  id: string;
  orgId: string;
  parentId: string | null;
  name: string;
  isFolder: boolean;
  url: string | null;
  mime: string | null;
  size: number;
  attachment: Attachment | null;
  childCount: number;
  version: number;
  updatedBy: string;
  lastEditor: UserSummary;
  updatedAt: string;
  /** Set for text and Markdown. */
  content: TextContent | null;
  /** Set while the current version is a save of the caller over this unseen one. */
  replacedVersion: FileVersion | null;
};
export type TrashedFileItem = {
  id: string;
  orgId: string;
  parentId: string | null;
  name: string;
  isFolder: boolean;
  url: string | null;
  mime: string | null;
  size: number;
  attachment: Attachment | null;
  childCount: number;
  version: number;
  updatedBy: string;
  lastEditor: UserSummary;
  updatedAt: string;
  deletedBy: UserSummary;
  deletedAt: string;
};
export type FileVersionDetail = {
  id: string;
  version: number;
  attachment: Attachment;
  author: UserSummary;
  restoredVersion: number | null;
  createdAt: string;
  content: TextContent | null;
};
export type ImportColumnTarget =
  | "name"
  | "email"
  | "phone"
  | "department"
  | "position"
  | "hireDate"
  | "employmentType"
  | "status"
  | "month"
  | "gross"
  | "deductions"
  | "net"
  | "memberId"
  | "company"
  | "tags"
  | "owner"
  | "customerId"
  | "ignored";
export type ImportColumn = {
  letter: string;
  header: string;
  examples: string[];
  target: ImportColumnTarget;
};
export type ImportField =
  | "name"
  | "email"
  | "phone"
  | "department"
  | "position"
  | "hireDate"
  | "employmentType"
  | "status"
  | "month"
  | "gross"
  | "deductions"
  | "net"
  | "memberId"
  | "company"
  | "tags"
  | "owner"
  | "customerId";
export type ImportLayout = {
  format: "csv" | "xlsx";
  sheetNames: string[];
  sheetIndex: number;
  headerRowNumber: number;
  leadingRows: {
    rowNumber: number;
    text: string;
  }[];
  rowCount: number;
  columns: ImportColumn[];
  fields: ImportField[];
  /** A mapping needs one field of each group. */
  requiredFields: ImportField[][];
};
export type ImportKind = "roster" | "salarySlips" | "customers";
export type ImportEncoding =
  | "utf-8"
  | "windows-1252"
  | "gb18030"
  | "big5"
  | "shift_jis"
  | "euc-kr"
  | "windows-1250"
  | "windows-1251"
  | "macintosh"
  | "utf-16le"
  | "utf-16be";
export type ImportOutcome = "added" | "updated" | "skipped" | "invalid";
export type ImportChange = {
  field: ImportField;
  previousValue: string | number | null;
  value: string | number;
};
export type ImportReasonCode =
  | "unchanged"
  | "not_data"
  | "former_member"
  | "marked_as_left"
  | "slip_published"
  | "required"
  | "too_long"
  | "extra_cells"
  | "formula_error"
  | "text_damaged"
  | "duplicate"
  | "email_invalid"
  | "phone_invalid"
  | "date_invalid"
  | "month_invalid"
  | "date_unformatted"
  | "amount_invalid"
  | "amount_too_precise"
  | "amount_too_large"
  | "employment_type_invalid"
  | "status_invalid"
  | "tags_invalid"
  | "identifier_required"
  | "identifier_conflict"
  | "member_not_found"
  | "member_ambiguous"
  | "department_ambiguous"
  | "department_too_deep"
  | "deductions_exceed_gross"
  | "net_mismatch"
  | "slip_itemized"
  | "customer_ambiguous"
  | "customer_read_only"
  | "phone_taken"
  | "owner_excluded";
export type ImportCell = {
  rowNumber: number;
  letter: string;
  header: string;
  text: string;
};
export type ImportRow = {
  rowNumber: number;
  outcome: ImportOutcome;
  title: string;
  /** The email address or phone number of the matched member. */
  identifier?: string | null;
  changes: ImportChange[];
  reason?: {
    code: ImportReasonCode;
    field?: ImportField;
    cell?: ImportCell;
    otherRowNumber?: number;
  };
};
export type ImportAnswers = {
  dateOrder?: "dayFirst" | "monthFirst" | "yearFirst";
  decimalSeparator?: "point" | "comma";
};
export type ImportQuestion = {
  field: ImportField;
  cell: ImportCell;
  options: {
    answer: ImportAnswers;
    value: string | number;
  }[];
};
export type ImportCounts = {
  added: number;
  updated: number;
  skipped: number;
  invalid: number;
};
export type ImportPreview = {
  items: ImportRow[];
  nextCursor: string | null;
  /** While set, the preview is empty. Repeat the request with an answer. */
  question: ImportQuestion | null;
  counts: ImportCounts;
  newDepartmentCount: number;
  /** Identifies the additions and updates. */
  digest: string;
};
export type Invitation = {
  id: string;
  orgId: string;
  email: string | null;
  phone: string | null;
  departmentId: string | null;
  departmentName: string | null;
  position: string | null;
  employmentType: EmploymentType;
  name: string;
  hireDate: string | null;
  isOnProbation: boolean;
};
export type OwnInvitation = {
  id: string;
  departmentName: string | null;
  position: string | null;
  orgName: string;
  orgType: OrgType;
};
export type Org = {
  id: string;
  name: string;
  logoUrl: string | null;
  type: OrgType;
  /** Null unless the caller is an admin. */
  inviteCode: string | null;
  ownerId: string;
  timeZone: string;
  currencyCode: string;
  regionCode: string;
  createdAt: string;
  role: Role;
  /** In a muted conversation only mentions count. */
  unreadCount: number;
};
export type Member = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  orgId: string;
  /** Equal to `id`. */
  userId: string;
  email: string | null;
  phone: string | null;
  role: Role;
  departmentId: string | null;
  departmentName: string | null;
  position: string | null;
  status: "active" | "left";
  joinedAt: string;
  leftAt: string | null;
  /** The caller may set the department and position. */
  canEdit: boolean;
  /** The caller may set the role, remove or reinstate. */
  canChangeAccess: boolean;
};
export type Holding = {
  kind:
    | "tasks"
    | "approvalSteps"
    | "approvalTemplates"
    | "customers"
    | "departments"
    | "groups"
    | "events"
    | "equipment";
  count: number;
  /** Some of the records. Empty for private ones. */
  names: string[];
};
export type Note = {
  id: string;
  userId: string;
  title: string;
  body: string;
  tags: string[];
  version: number;
  /** Holds text that a concurrent edit overwrote. Saving clears it. */
  isConflictCopy: boolean;
  updatedAt: string;
};
export type NotificationCategory =
  | "messages"
  | "tasks"
  | "approvals"
  | "news"
  | "circles"
  | "attendance"
  | "wallet"
  | "schedule"
  | "organization"
  | "community";
export type Notification = {
  orgId: string;
  category: NotificationCategory;
  title: LocalizedText;
  body: LocalizedText;
  /** The app path of the record, under `/orgs/{orgId}/`. */
  link: string;
  id: string;
  orgName: string;
  isRead: boolean;
  createdAt: string;
};
export type NotificationSettings = {
  mutedCategories: NotificationCategory[];
  hasQuietHours: boolean;
  quietStartTime: string;
  quietEndTime: string;
  showsMessageText: boolean;
};
export type NamedCode = {
  code: string;
  name: string;
};
export type LocaleOptions = {
  timeZones: string[];
  currencies: NamedCode[];
  regions: NamedCode[];
};
export type SalaryItemOutput = {
  label: string;
  amountCents: number;
};
export type SalarySlip = {
  grossCents: number;
  deductionsCents: number;
  /** Empty, or sums to `grossCents`. */
  grossItems: SalaryItemOutput[];
  /** Empty, or sums to `deductionsCents`. */
  deductionItems: SalaryItemOutput[];
  id: string;
  orgId: string;
  userId: string;
  user: UserSummary;
  month: string;
  netCents: number;
  publishedAt: string | null;
  correctedAt: string | null;
};
export type SalaryItem = {
  label: string;
  amountCents: number;
};
export type PayrollMonth = {
  month: string;
  slipCount: number;
  draftCount: number;
  grossCents: number;
  deductionsCents: number;
  netCents: number;
  /** The latest earlier month that has slips, which a copy reads. */
  previousMonth: string | null;
};
export type PayrollSlip = {
  grossCents: number;
  deductionsCents: number;
  /** Empty, or sums to `grossCents`. */
  grossItems: SalaryItemOutput[];
  /** Empty, or sums to `deductionsCents`. */
  deductionItems: SalaryItemOutput[];
  id: string;
  orgId: string;
  userId: string;
  user: UserSummary;
  month: string;
  netCents: number;
  publishedAt: string | null;
  correctedAt: string | null;
  hasOwnerLeft: boolean;
};
export type JobOpening = {
  id: string;
  orgId: string;
  title: string;
  headcount: number;
  open: boolean;
  candidateCount: number;
  hiredCount: number;
  createdAt: string;
};
export type CandidateStage =
  "applied" | "screening" | "interview" | "offer" | "hired" | "rejected";
export type Candidate = {
  id: string;
  orgId: string;
  openingId: string;
  name: string;
  phone: string | null;
  resumeUrl: string | null;
  resume: Attachment | null;
  stage: CandidateStage;
  rating: number | null;
  notes: string;
  stageChangedAt: string;
  createdAt: string;
};
export type RedPacketMode = "random" | "even";
export type RedPacket = {
  id: string;
  orgId: string;
  conversationId: string;
  conversationTitle: string | null;
  senderId: string;
  sender: UserSummary;
  totalCents: number;
  count: number;
  claimedCount: number;
  mode: RedPacketMode;
  greeting: string;
  /** For the caller: `claimed` means that they have a share. */
  status: "claimable" | "claimed" | "exhausted" | "expired";
  createdAt: string;
  expiresAt: string;
};
export type RedPacketClaim = {
  user: UserSummary;
  amountCents: number;
  at: string;
  /** Among the claims so far, unless all are equal. */
  isLargest: boolean;
};
export type RedPacketDetail = {
  id: string;
  orgId: string;
  conversationId: string;
  conversationTitle: string | null;
  senderId: string;
  sender: UserSummary;
  totalCents: number;
  count: number;
  claimedCount: number;
  mode: RedPacketMode;
  greeting: string;
  /** For the caller: `claimed` means that they have a share. */
  status: "claimable" | "claimed" | "exhausted" | "expired";
  createdAt: string;
  expiresAt: string;
  claims: RedPacketClaim[];
  refundedCents: number;
};
export type EventSummary = {
  id: string;
  orgId: string;
  title: string;
  startAt: string;
  endAt: string;
  allDay: {
    startDate: string;
    endDate: string;
  } | null;
  roomName: string | null;
  location: string | null;
  remindMinutes: number | null;
  recurrence: {
    /** The id of a later occurrence is the UUIDv5 of its index in this namespace. */
    seriesId: string;
    frequency: RecurrenceFrequency;
    /** The last date on which an occurrence may start. */
    until: string;
  } | null;
  occurrenceIndex: number;
  ownResponse: EventResponse;
};
export type Room = {
  id: string;
  orgId: string;
  name: string;
  capacity: number;
};
export type RoomBooking = {
  roomId: string;
  startAt: string;
  endAt: string;
  /** Null unless the caller can read the event. */
  eventId: string | null;
};
export type SearchType =
  | "members"
  | "messages"
  | "tasks"
  | "approvals"
  | "articles"
  | "posts"
  | "files"
  | "customers"
  | "events"
  | "notes";
export type SearchResult = {
  id: string;
  type: SearchType;
  title: Excerpt;
  text: Excerpt;
  person: UserSummary | null;
  /** A timestamp, or the date of an all-day event. */
  at: string | null;
  link: string;
};
export type SearchGroup = {
  items: SearchResult[];
  nextCursor: string | null;
  type: SearchType;
};
export type TaskStatus = "open" | "done" | "cancelled";
export type Task = {
  id: string;
  orgId: string;
  title: string;
  description: string;
  creatorId: string;
  creator: UserSummary;
  assigneeIds: string[];
  assignees: {
    user: UserSummary;
    completedAt: string | null;
  }[];
  /** Whether one assignee completes the task, or each must. */
  completionMode: "any" | "all";
  dueAt: string | null;
  status: TaskStatus;
  attachments: Attachment[];
  closedAt: string | null;
  closedBy: UserSummary | null;
  createdAt: string;
  canEdit: boolean;
};
export type TaskComment = {
  id: string;
  taskId: string;
  authorId: string;
  author: UserSummary;
  text: string;
  createdAt: string;
  canEdit: boolean;
};
export type Wallet = {
  balanceCents: number;
  /** The part of the balance that is salary. */
  salaryCents: number;
};
export type MonthlyTotal = {
  month: string;
  inflowCents: number;
  outflowCents: number;
  salaryCents: number;
};
export type Collection = {
  id: string;
  orgId: string;
  memo: string;
  requestedCents: number;
  paidCents: number;
  payerCount: number;
  paidCount: number;
  pendingCount: number;
  createdAt: string;
  remindedAt: string | null;
};
export type CollectionDetail = {
  id: string;
  orgId: string;
  memo: string;
  requestedCents: number;
  paidCents: number;
  payerCount: number;
  paidCount: number;
  pendingCount: number;
  createdAt: string;
  remindedAt: string | null;
  entries: LedgerEntry[];
};
export type WebsiteSection = {
  id: string;
  heading: string;
  bodyMarkdown: string;
};
export type Website = {
  /** Equal to `orgId`. */
  id: string;
  orgId: string;
  slug: string;
  /** The absolute URL of the public page. */
  url: string;
  title: string;
  intro: string;
  logoUrl: string | null;
  accentColor: string;
  language: Language;
  sections: WebsiteSection[];
  published: boolean;
  /** New community posts start hidden. */
  reviewsPosts: boolean;
  updatedAt: string;
};
export type WebsitePreview = {
  /** Server-relative. It needs no bearer token. */
  path: string;
  expiresAt: string;
};
export const {
  useSetIdentifierMutation,
  useExportPersonalDataQuery,
  useGetAccountDeletionPlanQuery,
  useDeleteAccountMutation,
  useGetProfileQuery,
  useUpdateProfileMutation,
  useListApprovalTemplatesQuery,
  useCreateApprovalTemplateMutation,
  useGetApprovalTemplateQuery,
  useUpdateApprovalTemplateMutation,
  useDeleteApprovalTemplateMutation,
  useListApprovalRequestsQuery,
  useSubmitApprovalRequestMutation,
  useGetApprovalCountsQuery,
  useGetApprovalRequestQuery,
  useDecideApprovalRequestMutation,
  useWithdrawApprovalRequestMutation,
  useReassignApprovalRequestMutation,
  useRevokeApprovalRequestMutation,
  usePayApprovalRequestMutation,
  useListArticlesQuery,
  useCreateArticleMutation,
  useGetArticleQuery,
  useUpdateArticleMutation,
  useDeleteArticleMutation,
  useListAttendanceRulesQuery,
  useCreateAttendanceRuleMutation,
  useUpdateAttendanceRuleMutation,
  useDeleteAttendanceRuleMutation,
  useListCalendarExceptionsQuery,
  useCreateCalendarExceptionMutation,
  useUpdateCalendarExceptionMutation,
  useDeleteCalendarExceptionMutation,
  useGetOrgClockQuery,
  useGetCheckInStatusQuery,
  useListCheckInsQuery,
  useCreateCheckInMutation,
  useAcceptCheckInMutation,
  useGetAttendanceMonthQuery,
  useGetAttendanceDayQuery,
  useGetDailyAttendanceCountsQuery,
  useListDailyAttendanceQuery,
  useListMonthlyAttendanceQuery,
  useListAuditEntriesQuery,
  useGetSignInMethodsQuery,
  useSendSignInCodeMutation,
  useVerifySignInCodeMutation,
  useListConversationsQuery,
  useCreateConversationMutation,
  useGetConversationQuery,
  useUpdateConversationMutation,
  useListParticipantsQuery,
  useAddGroupMembersMutation,
  useRemoveGroupMemberMutation,
  useListMessagesQuery,
  useListSharedMediaQuery,
  useEditMessageMutation,
  useRecallMessageMutation,
  useSetReactionMutation,
  useListMessageReadersQuery,
  useListCirclePostsQuery,
  useCreateCirclePostMutation,
  useGetCirclePostQuery,
  useUpdateCirclePostMutation,
  useDeleteCirclePostMutation,
  useListCircleLikesQuery,
  useSetCircleLikeMutation,
  useReportCirclePostMutation,
  useDismissCircleReportsMutation,
  useListCircleCommentsQuery,
  useCreateCircleCommentMutation,
  useUpdateCircleCommentMutation,
  useDeleteCircleCommentMutation,
  useGetCommunityBoardQuery,
  useMarkCommunityBoardReadMutation,
  useListCommunityPostsQuery,
  useGetCommunityPostQuery,
  useUpdateCommunityPostMutation,
  useDeleteCommunityPostMutation,
  useListCustomersQuery,
  useCreateCustomerMutation,
  useGetCustomerQuery,
  useUpdateCustomerMutation,
  useDeleteCustomerMutation,
  useListCustomerTagsQuery,
  useImportContactsMutation,
  useGetCustomerBookQuery,
  useGetCustomerBookAccessQuery,
  useSetCustomerBookAccessMutation,
  useListCustomerNotesQuery,
  useCreateCustomerNoteMutation,
  useUpdateCustomerNoteMutation,
  useDeleteCustomerNoteMutation,
  useListDepartmentsQuery,
  useCreateDepartmentMutation,
  useUpdateDepartmentMutation,
  useDeleteDepartmentMutation,
  useListDevicesQuery,
  useSignOutOtherDevicesMutation,
  useSignOutDeviceMutation,
  useDeleteSessionMutation,
  useListTrainingRecordsQuery,
  useCreateTrainingRecordMutation,
  useCreateTrainingBatchMutation,
  useUpdateTrainingRecordMutation,
  useDeleteTrainingRecordMutation,
  useListPerformanceRecordsQuery,
  useCreatePerformanceRecordMutation,
  useUpdatePerformanceRecordMutation,
  useDeletePerformanceRecordMutation,
  useListEmployeesQuery,
  useGetEmployeeQuery,
  useUpdateEmployeeMutation,
  useGetHeadcountQuery,
  useListEquipmentItemsQuery,
  useCreateEquipmentItemMutation,
  useGetEquipmentItemQuery,
  useUpdateEquipmentItemMutation,
  useDeleteEquipmentItemMutation,
  useListEquipmentEventsQuery,
  useListEventsQuery,
  useCreateEventMutation,
  useGetEventQuery,
  useUpdateEventMutation,
  useDeleteEventMutation,
  useRespondToEventMutation,
  useExportEventQuery,
  useUpdateFollowingEventsMutation,
  useDeleteFollowingEventsMutation,
  useRespondToFollowingEventsMutation,
  useExportFollowingEventsQuery,
  useListBusyMembersQuery,
  useExportRosterQuery,
  useExportDailyAttendanceQuery,
  useExportMonthlyAttendanceQuery,
  useExportPayrollQuery,
  useExportApprovalRequestsQuery,
  useExportCustomersQuery,
  useExportLedgerQuery,
  useListFileItemsQuery,
  useCreateFileItemMutation,
  useGetFileItemQuery,
  useUpdateFileItemMutation,
  useDeleteFileItemMutation,
  useListTrashedFileItemsQuery,
  useRestoreFileItemMutation,
  useSaveFileTextMutation,
  useListFileVersionsQuery,
  useGetFileVersionQuery,
  useRestoreFileVersionMutation,
  useGetImportLayoutQuery,
  usePreviewImportQuery,
  useApplyImportMutation,
  useListInvitationsQuery,
  useWithdrawInvitationMutation,
  useListOwnInvitationsQuery,
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
  useUploadFileMutation,
  useDownloadFileQuery,
  useDownloadThumbnailQuery,
  useGetFileTextQuery,
  useGetInlineImageQuery,
  useListMembersQuery,
  useGetMemberQuery,
  useUpdateMemberMutation,
  useRemoveMemberMutation,
  useListMemberHoldingsQuery,
  useReinstateMemberMutation,
  useLeaveOrgMutation,
  useTransferOwnershipMutation,
  useListNotesQuery,
  useCreateNoteMutation,
  useGetNoteQuery,
  useUpdateNoteMutation,
  useDeleteNoteMutation,
  useListNoteTagsQuery,
  useShareNoteMutation,
  useListNotificationsQuery,
  useUpdateNotificationMutation,
  useGetInboxQuery,
  useMarkInboxReadMutation,
  useGetNotificationSettingsQuery,
  useUpdateNotificationSettingsMutation,
  useSetPushTokenMutation,
  useListOrgsQuery,
  useCreateOrgMutation,
  useJoinOrgMutation,
  useGetOrgQuery,
  useUpdateOrgMutation,
  useDeleteOrgMutation,
  useGetLocaleOptionsQuery,
  useReplaceInviteCodeMutation,
  useListOwnSalarySlipsQuery,
  useCreateSalarySlipMutation,
  useGetSalarySlipQuery,
  useUpdateSalarySlipMutation,
  useDeleteSalarySlipMutation,
  useGetPayrollQuery,
  useGetPayrollMonthQuery,
  useListPayrollSlipsQuery,
  useGetOwnSalarySlipQuery,
  useCopyPayrollMonthMutation,
  usePublishPayrollMonthMutation,
  useGetPdfViewerAssetQuery,
  useGetSiteHomePageQuery,
  useGetSiteBoardPageQuery,
  useSubmitSitePostMutation,
  useGetSiteImageQuery,
  useGetSiteAssetQuery,
  useListJobOpeningsQuery,
  useCreateJobOpeningMutation,
  useGetJobOpeningQuery,
  useUpdateJobOpeningMutation,
  useDeleteJobOpeningMutation,
  useListCandidatesQuery,
  useCreateCandidateMutation,
  useGetCandidateQuery,
  useUpdateCandidateMutation,
  useDeleteCandidateMutation,
  useListClaimablePacketsQuery,
  useCreateRedPacketMutation,
  useGetRedPacketQuery,
  useClaimRedPacketMutation,
  useListRemindersQuery,
  useListRoomsQuery,
  useCreateRoomMutation,
  useUpdateRoomMutation,
  useDeleteRoomMutation,
  useListRoomBookingsQuery,
  useSearchOrgQuery,
  useSearchRecordsQuery,
  useGetHealthQuery,
  useListTasksQuery,
  useCreateTaskMutation,
  useGetTaskQuery,
  useUpdateTaskMutation,
  useDeleteTaskMutation,
  useListTaskCommentsQuery,
  useCreateTaskCommentMutation,
  useUpdateTaskCommentMutation,
  useDeleteTaskCommentMutation,
  useGetWalletQuery,
  useGetMonthlyTotalsQuery,
  useListLedgerEntriesQuery,
  useCreateTransferMutation,
  useGetLedgerEntryQuery,
  useSetTransferStateMutation,
  useListOpenCollectionsQuery,
  useCreateCollectionMutation,
  useGetCollectionQuery,
  useRemindPayersMutation,
  useCancelCollectionMutation,
  useGetWebsiteQuery,
  useUpdateWebsiteMutation,
  useGetSlugAvailabilityQuery,
  useCreateWebsitePreviewMutation,
} = injectedRtkApi;
