openapi: 3.0.3
info:
  {
    title: Porchlight API,
    version: 0.1.0,
    description: 'Every response has `Cache-Control: no-store`.
      A 401 means only that the session ended. To a non-member, a group and its content are 404.
      In a request, null for an optional field that is not nullable means the same as omitting it.',
  }
security:
  - sessionToken: []
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [system]
      summary: Answers 200 when the database answers.
      security: []
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /socket:
    get:
      operationId: openSocket
      tags: [socket]
      summary: Upgrades to the WebSocket.
      description: 'Frames are JSON text: `ClientFrame` to the server and `ServerFrame` to the app.
        The first frame, within 5 s, is `session.authenticate`, answered by `session.ready`. An ended
        session closes with code 4401. `devices.changed` tells a user that their device list changed;
        `admin.changed` tells administrators that a response under `/admin` changed; `read.changed`
        goes to the devices of the reader.'
      security: []
      responses:
        '101': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /invitations/check:
    post:
      operationId: checkInvitation
      tags: [auth]
      summary: Checks an invitation code against a contact.
      description: Every invalid case is the same 404 `invitation_invalid`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationCheck' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /auth/code:
    post:
      operationId: requestSignInCode
      tags: [auth]
      summary: Sends a one-time sign-in code.
      description: An unknown contact gets the same responses as a known one, and no message.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '202': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      tags: [auth]
      summary: Exchanges a sign-in code for a device session.
      description: A wrong code is 422 `code_invalid`; the fifth is 429 `sign_in_locked`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInVerification' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      tags: [auth]
      summary: Ends the caller's session.
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getMe
      tags: [users]
      summary: Returns the caller.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateMe
      tags: [users]
      summary: Changes the caller's name or reminder setting.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileUpdate' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /devices:
    get:
      operationId: listDevices
      tags: [devices]
      summary: Lists the caller's signed-in devices.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceList' }
        default: { $ref: '#/components/responses/Error' }
  /devices/{id}:
    delete:
      operationId: signOutDevice
      tags: [devices]
      summary: Ends the session of one of the caller's devices.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /devices/location:
    post:
      operationId: updateDeviceLocation
      tags: [devices]
      summary: Stores the calling device's consent and approximate location.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LocationUpdate' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /groups:
    get:
      operationId: listGroups
      tags: [groups]
      summary: Lists the caller's groups, most recent activity first.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupList' }
        default: { $ref: '#/components/responses/Error' }
  /groups/{id}:
    get:
      operationId: getGroup
      tags: [groups]
      summary: Returns one group with its members.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Group' }
        default: { $ref: '#/components/responses/Error' }
  /groups/{id}/membership:
    patch:
      operationId: updateMembership
      tags: [groups]
      summary: Changes the caller's read marker, wallpaper or mute.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MembershipUpdate' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: leaveGroup
      tags: [groups]
      summary: Removes the caller from the group.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /groups/{id}/messages:
    get:
      operationId: listMessages
      tags: [messages]
      summary: Returns a page of history, oldest first.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: beforeSequence
          in: query
          schema: { type: integer, format: int64, minimum: 0 }
        - name: afterSequence
          in: query
          schema: { type: integer, format: int64, minimum: 0 }
          description: Pages towards newer messages; `hasMore` then refers to newer ones. Excludes `beforeSequence`.
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 200, default: 50 }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: sendMessage
      tags: [messages]
      summary: Sends a message. A repeated `clientId` returns the first message.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewMessage' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Error' }
  /groups/{id}/changes:
    get:
      operationId: listChanges
      tags: [messages]
      summary: Returns messages changed after a revision, ordered by revision.
      description: Pass the returned `revision` to the next call.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: afterRevision
          in: query
          schema: { type: integer, format: int64, minimum: 0 }
          required: true
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Error' }
  /groups/{id}/gallery:
    get:
      operationId: listGallery
      tags: [messages]
      summary: Returns messages with available media, newest first. Never view-once or expired media.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: section
          in: query
          schema: { $ref: '#/components/schemas/GallerySection' }
          required: true
        - name: beforeSequence
          in: query
          schema: { type: integer, format: int64, minimum: 0 }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 200, default: 50 }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Error' }
  /messages/search:
    get:
      operationId: searchMessages
      tags: [messages]
      summary: Searches text, captions and file names in the caller's groups, newest first.
      parameters:
        - name: query
          in: query
          schema: { type: string, minLength: 1, maxLength: 200 }
          required: true
        - name: groupId
          in: query
          schema: { type: string, format: uuid }
        - name: cursor
          in: query
          schema: { type: string, maxLength: 200 }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 200, default: 50 }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SearchPage' }
        default: { $ref: '#/components/responses/Error' }
  /messages/{id}:
    patch:
      operationId: editMessage
      tags: [messages]
      summary: Replaces the text of the caller's message, within 24 hours of sending.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MessageEdit' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMessage
      tags: [messages]
      summary: Erases a message, as its sender or as an administrator in its group.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /messages/{id}/reaction:
    put:
      operationId: setReaction
      tags: [messages]
      summary: Sets the caller's reaction.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReactionUpdate' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeReaction
      tags: [messages]
      summary: Removes the caller's reaction.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Error' }
  /media:
    post:
      operationId: uploadMedia
      tags: [media]
      summary: Uploads a photo, video or PDF.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              description: Parts are read in this order.
              required: [groupId, file]
              properties:
                groupId: { type: string, format: uuid }
                thumbnail: { type: string, format: binary, description: A JPEG frame of a video. }
                file: { type: string, format: binary }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Media' }
        default: { $ref: '#/components/responses/Error' }
  /media/{id}/stream:
    get:
      operationId: streamMedia
      tags: [media]
      summary: Returns the file for viewing, with range support.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: leaseId
          in: query
          schema: { type: string, format: uuid }
          description: Required for view-once media.
      responses:
        '200': { $ref: '#/components/responses/File' }
        '206': { $ref: '#/components/responses/File' }
        default: { $ref: '#/components/responses/Error' }
  /media/{id}/lease:
    delete:
      operationId: endMediaLease
      tags: [media]
      summary: Ends the caller's view-once lease.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /media/{id}/thumbnail:
    get:
      operationId: getMediaThumbnail
      tags: [media]
      summary: Returns the JPEG thumbnail.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200': { $ref: '#/components/responses/File' }
        default: { $ref: '#/components/responses/Error' }
  /media/{id}/download:
    get:
      operationId: downloadMedia
      tags: [media]
      summary: Returns the file as an attachment. Needs download access.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200': { $ref: '#/components/responses/File' }
        '206': { $ref: '#/components/responses/File' }
        default: { $ref: '#/components/responses/Error' }
  /admin/users:
    get:
      operationId: listUsers
      tags: [admin]
      summary: Lists all users.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserList' }
        default: { $ref: '#/components/responses/Error' }
  /admin/users/{id}:
    patch:
      operationId: updateUser
      tags: [admin]
      summary: Changes a user's role or status.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /admin/invitations:
    get:
      operationId: listInvitations
      tags: [admin]
      summary: Lists invitations, newest first.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createInvitation
      tags: [admin]
      summary: Creates an invitation and its invited user.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewInvitation' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Error' }
  /admin/invitations/{id}:
    delete:
      operationId: revokeInvitation
      tags: [admin]
      summary: Revokes a pending invitation.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /admin/invitations/{id}/reissue:
    post:
      operationId: reissueInvitation
      tags: [admin]
      summary: Replaces an unredeemed invitation with a new code.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationReissue' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Error' }
  /admin/groups:
    get:
      operationId: listAdminGroups
      tags: [admin]
      summary: Lists all groups.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminGroupList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createGroup
      tags: [admin]
      summary: Creates a group with the caller as a member.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewGroup' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminGroup' }
        default: { $ref: '#/components/responses/Error' }
  /admin/groups/{id}:
    patch:
      operationId: updateGroup
      tags: [admin]
      summary: Changes a group's name or rules.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GroupUpdate' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminGroup' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteGroup
      tags: [admin]
      summary: Deletes a group with its messages and files.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /admin/groups/{id}/members/{userId}:
    put:
      operationId: putGroupMember
      tags: [admin]
      summary: Adds a member or changes their permissions.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/UserId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MemberPermissions' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupMember' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeGroupMember
      tags: [admin]
      summary: Removes a member.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/UserId' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /admin/devices:
    get:
      operationId: listAdminDevices
      tags: [admin]
      summary: Lists every user's signed-in devices, flagged ones first.
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceList' }
        default: { $ref: '#/components/responses/Error' }
  /admin/devices/{id}:
    delete:
      operationId: revokeDevice
      tags: [admin]
      summary: Ends a device's session.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /admin/devices/{id}/review:
    post:
      operationId: reviewDevice
      tags: [admin]
      summary: Clears the Unusual flag.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /admin/audit:
    get:
      operationId: listAuditEntries
      tags: [admin]
      summary: Returns the audit log, newest first.
      parameters:
        - name: beforeId
          in: query
          schema: { type: integer, format: int64, minimum: 0 }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 200, default: 50 }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditPage' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer }
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    UserId:
      name: userId
      in: path
      required: true
      schema: { type: string, format: uuid }
  responses:
    Error:
      description: A refusal or failure. A 429 carries `Retry-After` in seconds.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    File:
      description: The bytes of the file.
      content:
        '*/*':
          schema: { type: string, format: binary }
  schemas:
    ErrorCode:
      type: string
      enum:
        [
          invalid_request,
          request_too_large,
          unauthorized,
          forbidden,
          not_found,
          rate_limited,
          internal_error,
          service_unavailable,
          contact_invalid,
          contact_in_use,
          sms_unavailable,
          invitation_invalid,
          code_invalid,
          code_resend_too_soon,
          code_limit_reached,
          sign_in_locked,
          last_administrator,
          email_required,
          posting_forbidden,
          text_too_long,
          edit_window_closed,
          message_deleted,
          media_type_forbidden,
          media_type_unsupported,
          media_too_large,
          media_too_long,
          media_invalid,
          media_unavailable,
          media_expired,
          view_once_opened,
          download_forbidden,
          storage_full,
        ]
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical English for developers. The app chooses its
              text from `code`. }
        attemptsRemaining: { type: integer, description: Present with `code_invalid`. }
    Role:
      type: string
      enum: [member, admin]
    UserStatus:
      type: string
      enum: [invited, active, deactivated]
    DevicePlatform:
      type: string
      enum: [ios, android]
    PostingPolicy:
      type: string
      enum: [all, admins, selected]
    MediaKind:
      type: string
      enum: [photo, video, pdf]
    MessageKind:
      type: string
      enum: [text, photo, video, pdf]
    Emoji:
      type: string
      enum: [👍, ❤️, 😂, 😮, 😢, 🙏]
      x-enum-varnames: [EmojiThumbsUp, EmojiHeart, EmojiLaugh, EmojiSurprise, EmojiSad, EmojiThanks]
    User:
      type: object
      required: [id, displayName, contact, role, status, emailReminders, createdAt]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string, minLength: 1, maxLength: 40 }
        contact: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        status: { $ref: '#/components/schemas/UserStatus' }
        emailReminders: { type: boolean }
        createdAt: { type: string, format: date-time }
    InvitationStatus:
      type: string
      enum: [pending, redeemed, expired, revoked]
    Invitation:
      type: object
      required:
        [
          id,
          userId,
          code,
          invitationUrl,
          displayName,
          contact,
          role,
          status,
          createdBy,
          createdAt,
          expiresAt,
        ]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        code: { type: string }
        invitationUrl: { type: string }
        displayName: { type: string, minLength: 1, maxLength: 40 }
        contact: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        status: { $ref: '#/components/schemas/InvitationStatus' }
        createdBy:
          {
            type: string,
            format: uuid,
            description: Null when the operator created it.,
            nullable: true,
          }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
    UnusualReason:
      type: string
      enum: [distant_location, concurrent_sign_in]
    Device:
      type: object
      required:
        [
          id,
          userId,
          userName,
          platform,
          label,
          pushHandle,
          createdAt,
          lastSeenAt,
          revokedAt,
          locationConsent,
          lastApproxLat,
          lastApproxLon,
          areaName,
          unusual,
          unusualReason,
          unusualDistanceKm,
        ]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        userName: { type: string }
        platform: { $ref: '#/components/schemas/DevicePlatform' }
        label: { type: string }
        pushHandle: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }
        lastSeenAt: { type: string, format: date-time }
        revokedAt: { type: string, format: date-time, nullable: true }
        locationConsent: { type: boolean }
        lastApproxLat: { type: number, format: double, nullable: true }
        lastApproxLon: { type: number, format: double, nullable: true }
        areaName:
          { type: string, description: Nearest city to the rounded coordinates., nullable: true }
        unusual: { type: boolean }
        unusualReason:
          allOf:
            - { $ref: '#/components/schemas/UnusualReason' }
          nullable: true
        unusualDistanceKm: { type: integer, nullable: true }
    Session:
      type: object
      required: [token, user, device]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        device: { $ref: '#/components/schemas/Device' }
    Membership:
      type: object
      description: The caller's own membership.
      required:
        [
          groupId,
          userId,
          canPost,
          canDownload,
          joinedAt,
          lastReadMessageId,
          lastReadSequence,
          wallpaper,
          mutedUntil,
          mutedAlways,
        ]
      properties:
        groupId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        canPost: { type: boolean }
        canDownload: { type: boolean }
        joinedAt: { type: string, format: date-time }
        lastReadMessageId: { type: string, format: uuid, nullable: true }
        lastReadSequence: { type: integer, format: int64 }
        wallpaper: { type: string, nullable: true }
        mutedUntil: { type: string, format: date-time, nullable: true }
        mutedAlways: { type: boolean }
    MuteDuration:
      type: string
      enum: ['off', eight_hours, one_week, always]
    GroupMember:
      type: object
      required: [userId, displayName, role, status, canPost, canDownload, joinedAt]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        status: { $ref: '#/components/schemas/UserStatus' }
        canPost: { type: boolean }
        canDownload: { type: boolean }
        joinedAt: { type: string, format: date-time }
    Group:
      type: object
      description: A group as one of its members sees it.
      required:
        [
          id,
          name,
          postingPolicy,
          allowedMedia,
          retentionDays,
          createdBy,
          createdAt,
          memberCount,
          revision,
          unreadCount,
          postingAllowed,
          lastMessage,
          membership,
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 60 }
        postingPolicy: { $ref: '#/components/schemas/PostingPolicy' }
        allowedMedia:
          type: array
          items: { $ref: '#/components/schemas/MediaKind' }
        retentionDays: { type: integer, nullable: true }
        createdBy: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        memberCount: { type: integer }
        revision: { type: integer, format: int64 }
        unreadCount:
          { type: integer, description: "Others' undeleted messages after the read marker,
              counted up to 1,000." }
        postingAllowed:
          { type: boolean, description: The result of the posting policy for the caller. }
        lastMessage:
          allOf:
            - { $ref: '#/components/schemas/Message' }
          nullable: true
        membership: { $ref: '#/components/schemas/Membership' }
        members:
          type: array
          items: { $ref: '#/components/schemas/GroupMember' }
          description: Present when one group is requested.
    AdminGroup:
      type: object
      description: A group as an administrator manages it, without content.
      required:
        [id, name, postingPolicy, allowedMedia, retentionDays, createdBy, createdAt, members]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 60 }
        postingPolicy: { $ref: '#/components/schemas/PostingPolicy' }
        allowedMedia:
          type: array
          items: { $ref: '#/components/schemas/MediaKind' }
        retentionDays: { type: integer, nullable: true }
        createdBy: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        members:
          type: array
          items: { $ref: '#/components/schemas/GroupMember' }
    Media:
      type: object
      required:
        [
          id,
          groupId,
          kind,
          fileName,
          mimeType,
          sizeBytes,
          width,
          height,
          durationSec,
          pageCount,
          hasThumbnail,
          expiresAt,
          purged,
        ]
      properties:
        id: { type: string, format: uuid }
        groupId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MediaKind' }
        fileName: { type: string }
        mimeType: { type: string }
        sizeBytes: { type: integer, format: int64 }
        width: { type: integer, nullable: true }
        height: { type: integer, nullable: true }
        durationSec: { type: number, format: double, nullable: true }
        pageCount: { type: integer, nullable: true }
        hasThumbnail: { type: boolean }
        expiresAt: { type: string, format: date-time, nullable: true }
        purged: { type: boolean, description: True once the file is expired or erased. }
    Quote:
      type: object
      description: The replied-to message, resolved on read.
      required: [id, sequence, revision, senderId, senderName, kind, text, viewOnce, deletedAt]
      properties:
        id: { type: string, format: uuid }
        sequence: { type: integer, format: int64 }
        revision: { type: integer, format: int64 }
        senderId: { type: string, format: uuid }
        senderName: { type: string }
        kind: { $ref: '#/components/schemas/MessageKind' }
        text: { type: string, nullable: true }
        viewOnce: { type: boolean }
        deletedAt: { type: string, format: date-time, nullable: true }
    Reaction:
      type: object
      required: [userId, emoji]
      properties:
        userId: { type: string, format: uuid }
        emoji: { $ref: '#/components/schemas/Emoji' }
    ViewOnceState:
      type: string
      enum: [sent, unopened, opened, unavailable]
      description: '`sent` for the sender; `unavailable` for a member who joined after the send.'
    Message:
      type: object
      required:
        [
          id,
          clientId,
          groupId,
          senderId,
          senderName,
          sequence,
          revision,
          kind,
          text,
          replyToId,
          replyTo,
          mediaId,
          media,
          viewOnce,
          viewOnceState,
          openedCount,
          reactions,
          createdAt,
          editedAt,
          deletedAt,
          removedByAdmin,
        ]
      properties:
        id: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        groupId: { type: string, format: uuid }
        senderId: { type: string, format: uuid }
        senderName: { type: string }
        sequence: { type: integer, format: int64, description: The group revision that created the
              message; its display order. }
        revision:
          { type: integer, format: int64, description: The group revision of its last change. }
        kind: { $ref: '#/components/schemas/MessageKind' }
        text: { type: string, nullable: true }
        replyToId: { type: string, format: uuid, nullable: true }
        replyTo:
          allOf:
            - { $ref: '#/components/schemas/Quote' }
          nullable: true
        mediaId: { type: string, format: uuid, nullable: true }
        media:
          allOf:
            - { $ref: '#/components/schemas/Media' }
          nullable: true
        viewOnce: { type: boolean }
        viewOnceState:
          allOf:
            - { $ref: '#/components/schemas/ViewOnceState' }
          nullable: true
        openedCount: { type: integer, nullable: true }
        reactions:
          type: array
          items: { $ref: '#/components/schemas/Reaction' }
        createdAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time, nullable: true }
        deletedAt: { type: string, format: date-time, nullable: true }
        removedByAdmin: { type: boolean }
    MessagePage:
      type: object
      required: [messages, revision, hasMore]
      properties:
        messages:
          type: array
          items: { $ref: '#/components/schemas/Message' }
        revision: { type: integer, format: int64 }
        hasMore: { type: boolean }
    NewMessage:
      type: object
      required: [clientId, kind]
      properties:
        clientId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MessageKind' }
        text: { type: string, description: 'At most 4,000 Unicode code points.', nullable: true }
        replyToId: { type: string, format: uuid, nullable: true }
        mediaId: { type: string, format: uuid, nullable: true }
        viewOnce: { type: boolean }
    AuditAction:
      type: string
      enum:
        [
          invitation_created,
          invitation_revoked,
          invitation_reissued,
          user_promoted,
          user_demoted,
          user_deactivated,
          user_reactivated,
          contact_changed,
          sign_in_code_issued,
          device_revoked,
          device_reviewed,
          group_created,
          group_renamed,
          group_deleted,
          posting_policy_changed,
          allowed_media_changed,
          retention_changed,
          member_added,
          member_removed,
          member_left,
          member_posting_changed,
          member_download_changed,
          message_removed,
          backup_created,
          backup_restored,
        ]
    AuditEntry:
      type: object
      description: Names are copies from the time of the action. No entry holds message content.
      required: [id, action, actorName, subjectName, groupName, detail, createdAt]
      properties:
        id: { type: integer, format: int64 }
        action: { $ref: '#/components/schemas/AuditAction' }
        actorName: { type: string, description: Null for an operator command., nullable: true }
        subjectName: { type: string, description: The affected user., nullable: true }
        groupName: { type: string, nullable: true }
        detail: { type: string, description: 'The new value: a role, posting policy, comma-separated
              media kinds, retention days or `off`, `true` or `false`, a device label; the previous
              name for `group_renamed`.', nullable: true }
        createdAt: { type: string, format: date-time }
    GroupReference:
      type: object
      required: [groupId]
      properties:
        groupId: { type: string, format: uuid }
    SocketCredentials:
      type: object
      required: [token]
      properties:
        token: { type: string }
    AuthenticateFrame:
      type: object
      required: [type, data]
      properties:
        type:
          type: string
          enum: [session.authenticate]
        data: { $ref: '#/components/schemas/SocketCredentials' }
    SocketMessage:
      type: object
      required: [groupId, clientId, kind]
      properties:
        groupId: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MessageKind' }
        text: { type: string, description: 'At most 4,000 Unicode code points.', nullable: true }
        replyToId: { type: string, format: uuid, nullable: true }
        mediaId: { type: string, format: uuid, nullable: true }
        viewOnce: { type: boolean }
    SendMessageFrame:
      type: object
      required: [type, data]
      properties:
        type:
          type: string
          enum: [message.send]
        data: { $ref: '#/components/schemas/SocketMessage' }
    StartTypingFrame:
      type: object
      required: [type, data]
      properties:
        type:
          type: string
          enum: [typing.start]
        data: { $ref: '#/components/schemas/GroupReference' }
    PingFrame:
      type: object
      required: [type]
      properties:
        type:
          type: string
          enum: [ping]
    ClientFrame:
      oneOf:
        - { $ref: '#/components/schemas/AuthenticateFrame' }
        - { $ref: '#/components/schemas/SendMessageFrame' }
        - { $ref: '#/components/schemas/StartTypingFrame' }
        - { $ref: '#/components/schemas/PingFrame' }
    SignalFrame:
      type: object
      required: [type]
      properties:
        type:
          type: string
          enum: [session.ready, pong, device.revoked, devices.changed, admin.changed]
    MessageAck:
      type: object
      required: [clientId, message]
      properties:
        clientId: { type: string, format: uuid }
        message: { $ref: '#/components/schemas/Message' }
    AckFrame:
      type: object
      required: [type, data]
      properties:
        type:
          type: string
          enum: [message.ack]
        data: { $ref: '#/components/schemas/MessageAck' }
    MessageRejection:
      type: object
      required: [clientId, status, code]
      properties:
        clientId: { type: string, format: uuid }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ErrorCode' }
        retryAfterSeconds: { type: integer }
    RejectedFrame:
      type: object
      required: [type, data]
      properties:
        type:
          type: string
          enum: [message.rejected]
        data: { $ref: '#/components/schemas/MessageRejection' }
    MessageEvent:
      type: object
      required: [message]
      properties:
        message: { $ref: '#/components/schemas/Message' }
    MessageFrame:
      type: object
      required: [type, data]
      properties:
        type:
          type: string
          enum: [message.new, message.deleted, message.updated, reaction.changed]
        data: { $ref: '#/components/schemas/MessageEvent' }
    MembershipFrame:
      type: object
      required: [type, data]
      properties:
        type:
          type: string
          enum: [membership.changed]
        data: { $ref: '#/components/schemas/GroupReference' }
    ReadMarker:
      type: object
      required: [groupId, lastReadMessageId, lastReadSequence, unreadCount]
      properties:
        groupId: { type: string, format: uuid }
        lastReadMessageId: { type: string, format: uuid }
        lastReadSequence: { type: integer, format: int64 }
        unreadCount: { type: integer }
    ReadFrame:
      type: object
      required: [type, data]
      properties:
        type:
          type: string
          enum: [read.changed]
        data: { $ref: '#/components/schemas/ReadMarker' }
    UserReference:
      type: object
      required: [userId]
      properties:
        userId: { type: string, format: uuid }
    UserFrame:
      type: object
      required: [type, data]
      properties:
        type:
          type: string
          enum: [user.changed]
        data: { $ref: '#/components/schemas/UserReference' }
    Typist:
      type: object
      required: [groupId, userId, displayName]
      properties:
        groupId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        displayName: { type: string }
    TypingFrame:
      type: object
      required: [type, data]
      properties:
        type:
          type: string
          enum: [typing.started]
        data: { $ref: '#/components/schemas/Typist' }
    ServerFrame:
      oneOf:
        - { $ref: '#/components/schemas/SignalFrame' }
        - { $ref: '#/components/schemas/AckFrame' }
        - { $ref: '#/components/schemas/RejectedFrame' }
        - { $ref: '#/components/schemas/MessageFrame' }
        - { $ref: '#/components/schemas/MembershipFrame' }
        - { $ref: '#/components/schemas/ReadFrame' }
        - { $ref: '#/components/schemas/UserFrame' }
        - { $ref: '#/components/schemas/TypingFrame' }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    InvitationCheck:
      type: object
      required: [code, contact]
      properties:
        code: { type: string, maxLength: 64 }
        contact: { type: string, maxLength: 320, description: E-mail address or international phone
              number. The server normalises it. }
    SignInCodeRequest:
      type: object
      required: [contact]
      properties:
        contact: { type: string, maxLength: 320, description: E-mail address or international phone
              number. The server normalises it. }
        invitationCode: { type: string, maxLength: 64 }
    NewDevice:
      type: object
      required: [platform, label]
      properties:
        platform: { $ref: '#/components/schemas/DevicePlatform' }
        label: { type: string, maxLength: 200 }
    SignInVerification:
      type: object
      required: [contact, code, device]
      properties:
        contact: { type: string, maxLength: 320, description: E-mail address or international phone
              number. The server normalises it. }
        code: { type: string, maxLength: 64 }
        invitationCode: { type: string, maxLength: 64 }
        device: { $ref: '#/components/schemas/NewDevice' }
    ProfileUpdate:
      type: object
      properties:
        displayName: { type: string, minLength: 1, maxLength: 40 }
        emailReminders: { type: boolean }
    DeviceList:
      type: object
      required: [devices]
      properties:
        devices:
          type: array
          items: { $ref: '#/components/schemas/Device' }
    LocationUpdate:
      type: object
      required: [locationConsent]
      properties:
        locationConsent: { type: boolean }
        latitude: { type: number, format: double, minimum: -90, maximum: 90 }
        longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    GroupList:
      type: object
      required: [groups]
      properties:
        groups:
          type: array
          items: { $ref: '#/components/schemas/Group' }
    MembershipUpdate:
      type: object
      properties:
        lastReadMessageId:
          { type: string, format: uuid, description: The read marker only moves forward. }
        wallpaper:
          type: string
          maxLength: 40
          nullable: true
          x-go-type: nullable.Nullable[string]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        mute: { $ref: '#/components/schemas/MuteDuration' }
    GallerySection:
      type: string
      enum: [visual, documents]
    SearchPage:
      type: object
      required: [messages, nextCursor]
      properties:
        messages:
          type: array
          items: { $ref: '#/components/schemas/Message' }
        nextCursor: { type: string, nullable: true }
    MessageEdit:
      type: object
      required: [text]
      properties:
        text: { type: string }
    ReactionUpdate:
      type: object
      required: [emoji]
      properties:
        emoji: { $ref: '#/components/schemas/Emoji' }
    UserList:
      type: object
      required: [users]
      properties:
        users:
          type: array
          items: { $ref: '#/components/schemas/User' }
    UserUpdate:
      type: object
      properties:
        role: { $ref: '#/components/schemas/Role' }
        status: { $ref: '#/components/schemas/UserStatus' }
    InvitationList:
      type: object
      required: [invitations]
      properties:
        invitations:
          type: array
          items: { $ref: '#/components/schemas/Invitation' }
    NewInvitation:
      type: object
      required: [displayName, contact, role, expiresInDays]
      properties:
        displayName: { type: string, minLength: 1, maxLength: 40 }
        contact: { type: string, maxLength: 320, description: E-mail address or international phone
              number. The server normalises it. }
        role: { $ref: '#/components/schemas/Role' }
        expiresInDays: { type: integer, minimum: 1, maximum: 30 }
        groupIds:
          type: array
          items: { type: string, format: uuid }
          maxItems: 100
    InvitationReissue:
      type: object
      required: [expiresInDays]
      properties:
        expiresInDays: { type: integer, minimum: 1, maximum: 30 }
    AdminGroupList:
      type: object
      required: [groups]
      properties:
        groups:
          type: array
          items: { $ref: '#/components/schemas/AdminGroup' }
    NewGroup:
      type: object
      description: By default everyone posts, all media is allowed and media is kept.
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        postingPolicy: { $ref: '#/components/schemas/PostingPolicy' }
        allowedMedia:
          type: array
          items: { $ref: '#/components/schemas/MediaKind' }
        retentionDays: { type: integer, minimum: 1, maximum: 365, nullable: true }
        memberIds:
          type: array
          items: { type: string, format: uuid }
          maxItems: 1000
    GroupUpdate:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        postingPolicy: { $ref: '#/components/schemas/PostingPolicy' }
        allowedMedia:
          type: array
          items: { $ref: '#/components/schemas/MediaKind' }
        retentionDays:
          type: integer
          minimum: 1
          maximum: 365
          nullable: true
          x-go-type: nullable.Nullable[int]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
    MemberPermissions:
      type: object
      description: An omitted field keeps its value, and is false for a new member.
      properties:
        canPost: { type: boolean }
        canDownload: { type: boolean }
    AuditPage:
      type: object
      required: [entries, hasMore]
      properties:
        entries:
          type: array
          items: { $ref: '#/components/schemas/AuditEntry' }
        hasMore: { type: boolean }
