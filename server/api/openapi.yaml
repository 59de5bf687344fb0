openapi: 3.0.3
info:
  title: Aux Populi
  version: 0.1.0
  description: The HTTP operations and the WebSocket messages of the Aux Populi server.

paths:
  /healthz:
    get:
      operationId: checkHealth
      summary: Liveness of the process.
      responses:
        "200": { description: The process is running. }

  /readyz:
    get:
      operationId: checkReadiness
      summary: Readiness to serve rooms.
      responses:
        "200": { description: The database is reachable. }
        default: { $ref: "#/components/responses/Failure" }

  /auth/register:
    post:
      operationId: register
      summary: Creates a host account.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/Credentials" } } }
      responses:
        "201":
          description: The session of the new account.
          content: { application/json: { schema: { $ref: "#/components/schemas/Session" } } }
        default: { $ref: "#/components/responses/Failure" }

  /auth/login:
    post:
      operationId: login
      summary: Signs a host in.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/Credentials" } } }
      responses:
        "200":
          description: A session that lasts 30 days.
          content: { application/json: { schema: { $ref: "#/components/schemas/Session" } } }
        default: { $ref: "#/components/responses/Failure" }

  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mails a reset code. The response is the same for unknown addresses.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: "#/components/schemas/PasswordResetRequest" } }
      responses:
        "204": { description: A code is mailed if the address has an account. }
        default: { $ref: "#/components/responses/Failure" }

  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Sets a new password and ends every other session.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: "#/components/schemas/PasswordResetConfirmation" } }
      responses:
        "200":
          description: A new session.
          content: { application/json: { schema: { $ref: "#/components/schemas/Session" } } }
        default: { $ref: "#/components/responses/Failure" }

  /account:
    get:
      operationId: getAccount
      security: [{ hostToken: [] }]
      responses:
        "200":
          description: The signed-in account.
          content: { application/json: { schema: { $ref: "#/components/schemas/HostAccount" } } }
        default: { $ref: "#/components/responses/Failure" }
    patch:
      operationId: updateAccount
      security: [{ hostToken: [] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/AccountUpdate" } } }
      responses:
        "200":
          description: The updated account.
          content: { application/json: { schema: { $ref: "#/components/schemas/HostAccount" } } }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: deleteAccount
      summary: Ends the open room and erases the account.
      security: [{ hostToken: [] }]
      responses:
        "204": { description: The account is erased. }
        default: { $ref: "#/components/responses/Failure" }

  /account/receipt:
    post:
      operationId: submitReceipt
      summary: Grants or renews the Party Pass if the server's verifier accepts the receipt.
      security: [{ hostToken: [] }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: "#/components/schemas/ReceiptSubmission" } }
      responses:
        "200":
          description: The updated account.
          content: { application/json: { schema: { $ref: "#/components/schemas/HostAccount" } } }
        default: { $ref: "#/components/responses/Failure" }

  /account/room:
    get:
      operationId: getOpenRoom
      security: [{ hostToken: [] }]
      responses:
        "200":
          description: The host's open room, if any.
          content: { application/json: { schema: { $ref: "#/components/schemas/OpenRoom" } } }
        default: { $ref: "#/components/responses/Failure" }

  /rooms:
    post:
      operationId: createRoom
      summary: Opens a room. Fails with `room_already_open` if the host has one.
      security: [{ hostToken: [] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/NewRoom" } } }
      responses:
        "201":
          description: The room.
          content: { application/json: { schema: { $ref: "#/components/schemas/Room" } } }
        default: { $ref: "#/components/responses/Failure" }

  /rooms/{code}:
    parameters: [{ $ref: "#/components/parameters/RoomCode" }]
    get:
      operationId: getRoomPreview
      responses:
        "200":
          description: What anyone with the code may know.
          content: { application/json: { schema: { $ref: "#/components/schemas/RoomPreview" } } }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: endRoom
      summary: Closes the room's sockets and erases its records and files.
      security: [{ hostToken: [] }]
      responses:
        "204": { description: The room is erased. }
        default: { $ref: "#/components/responses/Failure" }

  /rooms/{code}/join:
    parameters: [{ $ref: "#/components/parameters/RoomCode" }]
    post:
      operationId: joinRoom
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/JoinRequest" } } }
      responses:
        "200":
          description: The guest and their token.
          content: { application/json: { schema: { $ref: "#/components/schemas/GuestSession" } } }
        default: { $ref: "#/components/responses/Failure" }

  /rooms/{code}/display-token:
    parameters: [{ $ref: "#/components/parameters/RoomCode" }]
    post:
      operationId: createDisplayToken
      summary: Issues the read-only token of the display page.
      security: [{ hostToken: [] }]
      responses:
        "200":
          description: The token and the page that uses it.
          content: { application/json: { schema: { $ref: "#/components/schemas/DisplayAccess" } } }
        default: { $ref: "#/components/responses/Failure" }

  /artwork/{roomId}/{artworkId}:
    parameters:
      - { name: roomId, in: path, required: true, schema: { $ref: "#/components/schemas/Id" } }
      - { name: artworkId, in: path, required: true, schema: { $ref: "#/components/schemas/Id" } }
      - { name: size, in: query, schema: { $ref: "#/components/schemas/ArtworkSize" } }
    get:
      operationId: getArtwork
      summary: Returns a cover, `small` unless `size` is given. On a miss the server asks the host.
      description: The room id is the credential. Only members of the room receive it.
      responses:
        "200":
          description: A JPEG, PNG or WebP image.
          content: { image/*: { schema: { type: string, format: binary } } }
        default: { $ref: "#/components/responses/Failure" }
    put:
      operationId: uploadArtwork
      summary: Answers an `artworkRequest` event with an image of at most 1 MiB.
      security: [{ hostToken: [] }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [image]
              properties:
                image: { type: string, format: binary }
      responses:
        "204": { description: The image is stored. }
        default: { $ref: "#/components/responses/Failure" }

components:
  securitySchemes:
    hostToken: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    RoomCode:
      name: code
      in: path
      required: true
      description: Case, spaces and hyphens are ignored.
      schema: { type: string, maxLength: 200 }

  responses:
    Failure:
      description: The operation changed nothing, or with `unavailable` is safe to repeat.
      content: { application/json: { schema: { $ref: "#/components/schemas/ErrorBody" } } }

  schemas:
    # Shared values

    Id: { type: string, pattern: "^[A-Za-z0-9_-]{1,64}$" }
    CatalogId: { type: string, minLength: 1, maxLength: 512 }
    Milliseconds: { type: integer, minimum: 0, maximum: 604800000 }
    Mode: { type: string, enum: [voting, battle, jukebox] }
    ThemeName: { type: string, enum: [sunset, lagoon, citrus, violet, gold] }
    ArtworkSize: { type: string, enum: [small, large] }
    Role: { type: string, enum: [host, guest, display] }

    ErrorCode:
      type: string
      enum:
        - invalid_request
        - too_large
        - rate_limited
        - unauthorized
        - forbidden
        - not_found
        - unavailable
        - internal
        - invalid_email
        - password_too_short
        - password_too_long
        - email_taken
        - invalid_credentials
        - invalid_reset_code
        - mail_unavailable
        - invalid_receipt
        - billing_unavailable
        - name_empty
        - name_too_long
        - room_not_found
        - room_already_open
        - room_full
        - room_locked
        - guest_kicked
        - guest_not_found
        - track_not_found
        - track_not_queued
        - song_not_found
        - song_queued
        - song_playing
        - song_blocked
        - song_explicit
        - song_too_long
        - song_in_cooldown
        - request_limit_reached
        - requests_paused
        - queue_full
        - fallback_not_needed
        - voting_disabled
        - battle_closed
        - not_playback_device
        - search_timeout
        - search_failed
        - invalid_image

    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: "#/components/schemas/ErrorCode" }
        message: { type: string, description: For developers. Clients choose their text by `code`. }

    # Accounts

    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { type: string }
        password: { type: string, description: At least 8 characters and at most 72 bytes. }

    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { type: string }

    PasswordResetConfirmation:
      type: object
      required: [email, resetCode, password]
      properties:
        email: { type: string }
        resetCode: { type: string, description: Six digits. Spaces and hyphens are ignored. }
        password: { type: string }

    HostAccount:
      type: object
      required: [id, createdAt, musicLinked, passActive, passExpiresAt, roomCap]
      properties:
        id: { type: string }
        createdAt: { type: string, format: date-time }
        musicLinked: { type: boolean }
        passActive: { type: boolean }
        passExpiresAt: { type: string, format: date-time, nullable: true }
        roomCap: { type: integer, description: The cap that a room created now would get. }

    Session:
      type: object
      required: [token, account]
      properties:
        token: { type: string }
        account: { $ref: "#/components/schemas/HostAccount" }

    AccountUpdate:
      type: object
      additionalProperties: false
      required: [musicLinked]
      properties:
        musicLinked: { type: boolean }

    ReceiptSubmission:
      type: object
      required: [receipt]
      properties:
        receipt: { type: string, minLength: 1 }

    # Room operations

    NewRoom:
      type: object
      required: [name, mode]
      properties:
        name: { type: string, description: 1 to 40 grapheme clusters after trimming. }
        mode: { $ref: "#/components/schemas/Mode" }
        seed: { $ref: "#/components/schemas/Song" }
        theme: { $ref: "#/components/schemas/ThemeName" }
        settings: { $ref: "#/components/schemas/RoomSettings" }

    OpenRoom:
      type: object
      properties:
        room: { $ref: "#/components/schemas/Room" }

    RoomPreview:
      type: object
      required: [name, theme]
      properties:
        name: { type: string }
        theme: { $ref: "#/components/schemas/ThemeName" }

    JoinRequest:
      type: object
      required: [name]
      properties:
        name: { type: string, description: 1 to 20 grapheme clusters after trimming. }
        joinId:
          type: string
          minLength: 16
          maxLength: 64
          description: A random UUID. A retry with the same value returns the same guest.
        sessionToken:
          type: string
          maxLength: 200
          description: Resumes the guest of an earlier join. An unknown token is ignored.

    GuestSession:
      type: object
      required: [sessionToken, guest]
      properties:
        sessionToken: { type: string }
        guest: { $ref: "#/components/schemas/Guest" }

    DisplayAccess:
      type: object
      required: [displayToken, displayUrl]
      properties:
        displayToken: { type: string }
        displayUrl: { type: string, description: "`{joinUrl}/display#{displayToken}`" }

    # Records

    Song:
      type: object
      description: A catalog entry as the host reports it. It never holds a library URL.
      additionalProperties: false
      required: [catalogId, title, artist, durationMs]
      properties:
        catalogId: { $ref: "#/components/schemas/CatalogId" }
        title: { type: string, maxLength: 500 }
        artist: { type: string, maxLength: 500 }
        durationMs:
          allOf: [{ $ref: "#/components/schemas/Milliseconds" }]
          description: 0 if the library does not know the duration.
        artworkId: { $ref: "#/components/schemas/Id" }
        isExplicit: { type: boolean }

    RoomSettings:
      type: object
      description: The host's optional restrictions. `false` and `0` mean off.
      required:
        - isFallbackEnabled
        - isExplicitBlocked
        - maxDurationMs
        - repeatCooldownMs
        - isLocked
        - areRequestsPaused
      properties:
        isFallbackEnabled: { type: boolean }
        isExplicitBlocked: { type: boolean }
        maxDurationMs: { $ref: "#/components/schemas/Milliseconds" }
        repeatCooldownMs: { $ref: "#/components/schemas/Milliseconds" }
        isLocked: { type: boolean }
        areRequestsPaused: { type: boolean }

    RoomStatus: { type: string, enum: [open, ended, expired] }

    HostStatus:
      type: string
      description: Presence of the playback device. `offline` becomes `disconnected` after 60 s.
      enum: [online, offline, disconnected]

    Room:
      type: object
      required:
        - id
        - code
        - joinUrl
        - name
        - theme
        - mode
        - status
        - createdAt
        - expiresAt
        - cap
        - requestLimit
        - settings
        - nowPlayingId
        - nextTrackId
        - isPlaying
        - positionMs
        - positionReportedAt
        - hostStatus
      properties:
        id: { type: string }
        code: { type: string }
        joinUrl: { type: string }
        name: { type: string }
        theme: { $ref: "#/components/schemas/ThemeName" }
        mode: { $ref: "#/components/schemas/Mode" }
        pendingMode: { $ref: "#/components/schemas/Mode" }
        status: { $ref: "#/components/schemas/RoomStatus" }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
        cap: { type: integer }
        requestLimit: { type: integer, description: Queued and battling tracks allowed per guest. }
        settings: { $ref: "#/components/schemas/RoomSettings" }
        nowPlayingId: { type: string, nullable: true }
        nextTrackId:
          type: string
          nullable: true
          description: The track that an advance would start now. In a battle it is the leader.
        isPlaying:
          type: boolean
          description: False while paused. An idle room with `true` starts the next request at once.
        positionMs: { type: integer }
        positionReportedAt: { type: string, format: date-time }
        hostStatus: { $ref: "#/components/schemas/HostStatus" }
        hostDeviceId: { type: string, description: The device that controls playback. }
        battleId: { type: string, description: The open or decided battle for the next track. }
        championGuestId: { type: string }
        excludedGuestId: { type: string, description: The guest who sits out after a third win. }

    GuestStatus: { type: string, enum: [active, kicked, left] }

    Guest:
      type: object
      required: [id, roomId, name, joinedAt, status, streak]
      properties:
        id: { type: string }
        roomId: { type: string }
        name: { type: string }
        joinedAt: { type: string, format: date-time }
        status: { $ref: "#/components/schemas/GuestStatus" }
        streak: { type: integer }

    TrackStatus: { type: string, enum: [queued, battling, playing, played, removed, retired] }

    Track:
      type: object
      required:
        - id
        - roomId
        - catalogId
        - title
        - artist
        - durationMs
        - artworkUrl
        - requestedBy
        - isSeed
        - requestedAt
        - status
        - votes
        - wins
        - priority
        - sequence
      properties:
        id: { type: string }
        roomId: { type: string }
        catalogId: { type: string }
        title: { type: string }
        artist: { type: string }
        durationMs: { type: integer }
        artworkUrl: { type: string, description: "A path on this server, or empty." }
        requestedBy: { type: string, description: A guest id or `host`. }
        isSeed: { type: boolean }
        requestedAt: { type: string, format: date-time }
        status: { $ref: "#/components/schemas/TrackStatus" }
        votes: { type: integer, description: Voting-mode votes. Battle votes are on the battle. }
        wins: { type: integer }
        priority: { type: integer, description: The queue sorts by this value in descending order. }
        sequence: { type: integer, description: Arrival order. It breaks ties in `priority`. }
        isFallback: { type: boolean }
        isUnplayable: { type: boolean }
        playIndex: { type: integer, description: "Play order from 1, once the track has started." }

    BattleStatus: { type: string, enum: [open, decided] }

    Battle:
      type: object
      required:
        - id
        - roomId
        - trackAId
        - trackBId
        - votesA
        - votesB
        - status
        - winnerTrackId
        - championGuestId
        - closingPositionMs
      properties:
        id: { type: string }
        roomId: { type: string }
        trackAId: { type: string }
        trackBId: { type: string }
        votesA: { type: integer }
        votesB: { type: integer }
        status: { $ref: "#/components/schemas/BattleStatus" }
        winnerTrackId: { type: string, nullable: true }
        championGuestId: { type: string, nullable: true }
        closingPositionMs:
          type: integer
          nullable: true
          description: >-
            The position in the current track at which voting closes. Null while a seed is queued
            or the duration is unknown.

    BlockedSong:
      type: object
      required: [catalogId, title, artist]
      properties:
        catalogId: { type: string }
        title: { type: string }
        artist: { type: string }

    # WebSocket: GET /ws?room=CODE&token=TOKEN, with &deviceId=ID for a host

    CloseCode:
      type: integer
      description: 4000 to 4499 mean reconnect. 4500 to 4999 mean stop.
      enum: [4000, 4001, 4002, 4003, 4004, 4500, 4501, 4502, 4504, 4505, 4506]
      x-enum-varnames:
        - Restarting
        - SlowConsumer
        - Unavailable
        - RateLimited
        - Replaced
        - Kicked
        - Ended
        - Expired
        - RoomNotFound
        - InvalidToken
        - Left

    # Server to client

    RoomEvent:
      oneOf:
        - $ref: "#/components/schemas/StateEvent"
        - $ref: "#/components/schemas/ChangeEvent"
        - $ref: "#/components/schemas/VoteEvent"
        - $ref: "#/components/schemas/BatchEvent"
        - $ref: "#/components/schemas/AckEvent"
        - $ref: "#/components/schemas/HeartbeatEvent"
        - $ref: "#/components/schemas/SearchRequestEvent"
        - $ref: "#/components/schemas/ArtworkRequestEvent"

    RoomVersion:
      type: integer
      format: int64
      description: Increments by one per frame. It is absent on the events inside a batch.

    StateEvent:
      type: object
      description: Sent first on every connection, and again whenever the server reloads the room.
      required: [type, roomVersion, payload]
      properties:
        type: { type: string, enum: [state] }
        roomVersion: { $ref: "#/components/schemas/RoomVersion" }
        payload: { $ref: "#/components/schemas/Snapshot" }

    Snapshot:
      type: object
      required: [room, guests, tracks, blockedSongs, viewer, serverTime]
      properties:
        room: { $ref: "#/components/schemas/Room" }
        guests: { type: array, items: { $ref: "#/components/schemas/Guest" } }
        tracks:
          type: array
          description: Every track that is not `removed`.
          items: { $ref: "#/components/schemas/Track" }
        battle: { $ref: "#/components/schemas/Battle" }
        blockedSongs: { type: array, items: { $ref: "#/components/schemas/BlockedSong" } }
        viewer: { $ref: "#/components/schemas/Viewer" }
        serverTime: { type: string, format: date-time }

    Viewer:
      type: object
      required: [role, votedTrackIds]
      properties:
        role: { $ref: "#/components/schemas/Role" }
        guestId: { type: string }
        votedTrackIds: { type: array, items: { type: string } }
        battleVoteTrackId: { type: string }

    ChangeType:
      type: string
      enum:
        - join
        - leave
        - kick
        - request
        - remove
        - play
        - pause
        - skip
        - position
        - modeChange
        - battleResult
        - settings
        - hostPresence

    ChangeEvent:
      type: object
      description: "`type` names the cause. Clients merge every payload in the same way."
      required: [type, payload]
      properties:
        type: { $ref: "#/components/schemas/ChangeType" }
        roomVersion: { $ref: "#/components/schemas/RoomVersion" }
        payload: { $ref: "#/components/schemas/RoomChanges" }

    RoomChanges:
      type: object
      description: >-
        Whole records that replace those with the same id. A `removed` track is dropped, and so is
        a battle that `room.battleId` does not name.
      properties:
        room: { $ref: "#/components/schemas/Room" }
        guests: { type: array, items: { $ref: "#/components/schemas/Guest" } }
        tracks: { type: array, items: { $ref: "#/components/schemas/Track" } }
        battle: { $ref: "#/components/schemas/Battle" }
        blockedSongs:
          type: array
          description: The whole list.
          items: { $ref: "#/components/schemas/BlockedSong" }

    VoteEvent:
      type: object
      required: [type, payload]
      properties:
        type: { type: string, enum: [vote] }
        roomVersion: { $ref: "#/components/schemas/RoomVersion" }
        payload: { $ref: "#/components/schemas/VoteChange" }

    VoteChange:
      type: object
      description: The track's new values. `battle` is present for a battle vote only.
      required: [trackId, guestId, isVoted, votes, priority, nextTrackId]
      properties:
        trackId: { type: string }
        guestId: { type: string }
        isVoted: { type: boolean }
        votes: { type: integer }
        priority: { type: integer }
        nextTrackId: { type: string, nullable: true }
        battle: { $ref: "#/components/schemas/Battle" }

    BatchEvent:
      type: object
      description: The events of one commit, in order.
      required: [type, roomVersion, payload]
      properties:
        type: { type: string, enum: [batch] }
        roomVersion: { $ref: "#/components/schemas/RoomVersion" }
        payload:
          type: object
          required: [events]
          properties:
            events: { type: array, items: { $ref: "#/components/schemas/CommittedEvent" } }

    CommittedEvent:
      oneOf:
        - $ref: "#/components/schemas/ChangeEvent"
        - $ref: "#/components/schemas/VoteEvent"

    AckEvent:
      type: object
      description: Sent to the sender alone, after the frame that holds the command's effect.
      required: [type, payload]
      properties:
        type: { type: string, enum: [ack] }
        payload: { $ref: "#/components/schemas/Acknowledgment" }

    Acknowledgment:
      type: object
      required: [commandId]
      properties:
        commandId: { type: string, description: Empty if the message had no readable id. }
        error: { $ref: "#/components/schemas/ErrorBody" }
        search: { $ref: "#/components/schemas/SearchResponse" }

    SearchResponse:
      type: object
      required: [results, isLimited]
      properties:
        results: { type: array, items: { $ref: "#/components/schemas/SearchResult" } }
        isLimited:
          type: boolean
          description: The host is offline, so only songs that the room has seen were searched.

    SearchResult:
      type: object
      required: [catalogId, title, artist, durationMs, artworkUrl]
      properties:
        catalogId: { type: string }
        title: { type: string }
        artist: { type: string }
        durationMs: { type: integer }
        artworkUrl: { type: string }
        isExplicit: { type: boolean }
        rejectionCode:
          allOf: [{ $ref: "#/components/schemas/ErrorCode" }]
          description: The `song_*` code with which a request for this song would fail.

    HeartbeatEvent:
      type: object
      description: The only response to a `heartbeat` command.
      required: [type, payload]
      properties:
        type: { type: string, enum: [heartbeat] }
        payload:
          type: object
          required: [serverTime]
          properties:
            serverTime: { type: string, format: date-time }

    SearchRequestEvent:
      type: object
      description: Sent to the playback device, which answers with a `searchResult` command.
      required: [type, payload]
      properties:
        type: { type: string, enum: [searchRequest] }
        payload: { $ref: "#/components/schemas/SearchRequest" }

    SearchRequest:
      type: object
      required: [searchId, term]
      properties:
        searchId: { type: string }
        term: { type: string }

    ArtworkRequestEvent:
      type: object
      description: Sent to the playback device, which answers with `uploadArtwork`.
      required: [type, payload]
      properties:
        type: { type: string, enum: [artworkRequest] }
        payload: { $ref: "#/components/schemas/ArtworkRequest" }

    ArtworkRequest:
      type: object
      required: [artworkId, catalogId, size]
      properties:
        artworkId: { type: string }
        catalogId: { type: string, description: A song that has this artwork. }
        size: { $ref: "#/components/schemas/ArtworkSize" }

    # Client to server

    Command:
      oneOf:
        - $ref: "#/components/schemas/HeartbeatCommand"
        - $ref: "#/components/schemas/RequestCommand"
        - $ref: "#/components/schemas/VoteCommand"
        - $ref: "#/components/schemas/WithdrawCommand"
        - $ref: "#/components/schemas/LeaveCommand"
        - $ref: "#/components/schemas/SearchCommand"
        - $ref: "#/components/schemas/EnqueueCommand"
        - $ref: "#/components/schemas/PlayCommand"
        - $ref: "#/components/schemas/PauseCommand"
        - $ref: "#/components/schemas/PositionCommand"
        - $ref: "#/components/schemas/SkipCommand"
        - $ref: "#/components/schemas/RemoveCommand"
        - $ref: "#/components/schemas/UnblockCommand"
        - $ref: "#/components/schemas/KickCommand"
        - $ref: "#/components/schemas/ModeChangeCommand"
        - $ref: "#/components/schemas/SettingsCommand"
        - $ref: "#/components/schemas/ClaimPlaybackCommand"
        - $ref: "#/components/schemas/SearchResultCommand"
      discriminator:
        propertyName: type
        mapping:
          heartbeat: "#/components/schemas/HeartbeatCommand"
          request: "#/components/schemas/RequestCommand"
          vote: "#/components/schemas/VoteCommand"
          withdraw: "#/components/schemas/WithdrawCommand"
          leave: "#/components/schemas/LeaveCommand"
          search: "#/components/schemas/SearchCommand"
          enqueue: "#/components/schemas/EnqueueCommand"
          play: "#/components/schemas/PlayCommand"
          pause: "#/components/schemas/PauseCommand"
          position: "#/components/schemas/PositionCommand"
          skip: "#/components/schemas/SkipCommand"
          remove: "#/components/schemas/RemoveCommand"
          unblock: "#/components/schemas/UnblockCommand"
          kick: "#/components/schemas/KickCommand"
          modeChange: "#/components/schemas/ModeChangeCommand"
          settings: "#/components/schemas/SettingsCommand"
          claimPlayback: "#/components/schemas/ClaimPlaybackCommand"
          searchResult: "#/components/schemas/SearchResultCommand"

    EnqueueKind: { type: string, enum: [seed, pick, fallback] }
    SkipReason: { type: string, enum: [ended, skipped, unplayable] }

    HeartbeatCommand:
      type: object
      description: Any role.
      required: [type, commandId]
      properties:
        type: { type: string, enum: [heartbeat] }
        commandId: { $ref: "#/components/schemas/Id" }

    RequestCommand:
      type: object
      description: Guest. The song must have been in a search response.
      required: [type, commandId, payload]
      properties:
        type: { type: string, enum: [request] }
        commandId: { $ref: "#/components/schemas/Id" }
        payload: { $ref: "#/components/schemas/RequestPayload" }

    RequestPayload:
      type: object
      required: [catalogId]
      properties:
        catalogId: { $ref: "#/components/schemas/CatalogId" }

    VoteCommand:
      type: object
      description: Guest. With `battleId` it sets or clears the guest's one vote in that battle.
      required: [type, commandId, payload]
      properties:
        type: { type: string, enum: [vote] }
        commandId: { $ref: "#/components/schemas/Id" }
        payload: { $ref: "#/components/schemas/VotePayload" }

    VotePayload:
      type: object
      required: [trackId, isVoted]
      properties:
        trackId: { $ref: "#/components/schemas/Id" }
        isVoted: { type: boolean }
        battleId: { $ref: "#/components/schemas/Id" }

    WithdrawCommand:
      type: object
      description: Guest. Removes their own queued track.
      required: [type, commandId, payload]
      properties:
        type: { type: string, enum: [withdraw] }
        commandId: { $ref: "#/components/schemas/Id" }
        payload: { $ref: "#/components/schemas/WithdrawPayload" }

    WithdrawPayload:
      type: object
      required: [trackId]
      properties:
        trackId: { $ref: "#/components/schemas/Id" }

    LeaveCommand:
      type: object
      description: Guest.
      required: [type, commandId]
      properties:
        type: { type: string, enum: [leave] }
        commandId: { $ref: "#/components/schemas/Id" }

    SearchCommand:
      type: object
      description: Guest. The acknowledgment holds the response.
      required: [type, commandId, payload]
      properties:
        type: { type: string, enum: [search] }
        commandId: { $ref: "#/components/schemas/Id" }
        payload: { $ref: "#/components/schemas/SearchPayload" }

    SearchPayload:
      type: object
      required: [term]
      properties:
        term: { type: string, minLength: 1, maxLength: 100 }

    EnqueueCommand:
      type: object
      description: Host. Adds a seed, a host pick or a fallback track.
      required: [type, commandId, payload]
      properties:
        type: { type: string, enum: [enqueue] }
        commandId: { $ref: "#/components/schemas/Id" }
        payload: { $ref: "#/components/schemas/EnqueuePayload" }

    EnqueuePayload:
      type: object
      required: [song, kind]
      properties:
        song: { $ref: "#/components/schemas/Song" }
        kind: { $ref: "#/components/schemas/EnqueueKind" }

    PlayCommand:
      type: object
      description: Playback device. The position applies only if `trackId` is the current track.
      required: [type, commandId, payload]
      properties:
        type: { type: string, enum: [play] }
        commandId: { $ref: "#/components/schemas/Id" }
        payload: { $ref: "#/components/schemas/PlaybackPayload" }

    PlaybackPayload:
      type: object
      properties:
        trackId: { $ref: "#/components/schemas/Id" }
        positionMs: { $ref: "#/components/schemas/Milliseconds" }
        durationMs: { $ref: "#/components/schemas/Milliseconds" }

    PauseCommand:
      type: object
      description: Playback device. The position applies only if `trackId` is the current track.
      required: [type, commandId, payload]
      properties:
        type: { type: string, enum: [pause] }
        commandId: { $ref: "#/components/schemas/Id" }
        payload: { $ref: "#/components/schemas/PlaybackPayload" }

    PositionCommand:
      type: object
      description: Playback device. A report for another track than the current one changes nothing.
      required: [type, commandId, payload]
      properties:
        type: { type: string, enum: [position] }
        commandId: { $ref: "#/components/schemas/Id" }
        payload: { $ref: "#/components/schemas/PositionPayload" }

    PositionPayload:
      type: object
      required: [trackId, positionMs]
      properties:
        trackId: { $ref: "#/components/schemas/Id" }
        positionMs: { $ref: "#/components/schemas/Milliseconds" }
        durationMs: { $ref: "#/components/schemas/Milliseconds" }

    SkipCommand:
      type: object
      description: Playback device. Changes nothing unless `endedTrackId` is the current track.
      required: [type, commandId, payload]
      properties:
        type: { type: string, enum: [skip] }
        commandId: { $ref: "#/components/schemas/Id" }
        payload: { $ref: "#/components/schemas/SkipPayload" }

    SkipPayload:
      type: object
      required: [endedTrackId, reason]
      properties:
        endedTrackId: { $ref: "#/components/schemas/Id" }
        reason: { $ref: "#/components/schemas/SkipReason" }
        startedTrackId: { $ref: "#/components/schemas/Id" }

    RemoveCommand:
      type: object
      description: Host.
      required: [type, commandId, payload]
      properties:
        type: { type: string, enum: [remove] }
        commandId: { $ref: "#/components/schemas/Id" }
        payload: { $ref: "#/components/schemas/RemovePayload" }

    RemovePayload:
      type: object
      required: [trackId]
      properties:
        trackId: { $ref: "#/components/schemas/Id" }
        shouldBlock: { type: boolean }

    UnblockCommand:
      type: object
      description: Host.
      required: [type, commandId, payload]
      properties:
        type: { type: string, enum: [unblock] }
        commandId: { $ref: "#/components/schemas/Id" }
        payload: { $ref: "#/components/schemas/UnblockPayload" }

    UnblockPayload:
      type: object
      required: [catalogId]
      properties:
        catalogId: { $ref: "#/components/schemas/CatalogId" }

    KickCommand:
      type: object
      description: Host.
      required: [type, commandId, payload]
      properties:
        type: { type: string, enum: [kick] }
        commandId: { $ref: "#/components/schemas/Id" }
        payload: { $ref: "#/components/schemas/KickPayload" }

    KickPayload:
      type: object
      required: [guestId]
      properties:
        guestId: { $ref: "#/components/schemas/Id" }

    ModeChangeCommand:
      type: object
      description: Host. Naming the current mode cancels a pending change.
      required: [type, commandId, payload]
      properties:
        type: { type: string, enum: [modeChange] }
        commandId: { $ref: "#/components/schemas/Id" }
        payload: { $ref: "#/components/schemas/ModeChangePayload" }

    ModeChangePayload:
      type: object
      required: [mode]
      properties:
        mode: { $ref: "#/components/schemas/Mode" }

    SettingsCommand:
      type: object
      description: Host. An absent field keeps its value.
      required: [type, commandId, payload]
      properties:
        type: { type: string, enum: [settings] }
        commandId: { $ref: "#/components/schemas/Id" }
        payload: { $ref: "#/components/schemas/SettingsPayload" }

    SettingsPayload:
      type: object
      properties:
        theme: { $ref: "#/components/schemas/ThemeName" }
        isFallbackEnabled: { type: boolean }
        isExplicitBlocked: { type: boolean }
        maxDurationMs: { $ref: "#/components/schemas/Milliseconds" }
        repeatCooldownMs: { $ref: "#/components/schemas/Milliseconds" }
        isLocked: { type: boolean }
        areRequestsPaused: { type: boolean }

    ClaimPlaybackCommand:
      type: object
      description: Host. Makes the sender's device the playback device.
      required: [type, commandId]
      properties:
        type: { type: string, enum: [claimPlayback] }
        commandId: { $ref: "#/components/schemas/Id" }

    SearchResultCommand:
      type: object
      description: Host. Answers a `searchRequest` event.
      required: [type, commandId, payload]
      properties:
        type: { type: string, enum: [searchResult] }
        commandId: { $ref: "#/components/schemas/Id" }
        payload: { $ref: "#/components/schemas/SearchResultPayload" }

    SearchResultPayload:
      type: object
      required: [searchId, songs]
      properties:
        searchId: { $ref: "#/components/schemas/Id" }
        songs: { type: array, maxItems: 50, items: { $ref: "#/components/schemas/Song" } }
        hasFailed: { type: boolean }
