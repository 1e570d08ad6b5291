openapi: 3.0.3
info:
  title: Lotbook API
  version: 1.0.0
  description: The API of the Lotbook app and of the partner marketplace.
paths:
  /applications:
    post:
      operationId: submitApplication
      description: Create a pending business and its owner, and sign the owner in.
      tags:
      - applications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApplicationRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          description: '`validation_error`: One or more fields are invalid. `malformed_request`:
            The request could not be parsed.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - validation_error
                    - malformed_request
                  detail:
                    type: string
                  errors:
                    type: object
                    additionalProperties: {}
                    description: Lists of error codes, keyed and nested like the request's
                      fields.
                required:
                - code
                - detail
        '401':
          description: '`invalid_code`: The code is wrong, expired or already used.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - invalid_code
                  detail:
                    type: string
                required:
                - code
                - detail
        '409':
          description: '`account_exists`: This e-mail address already belongs to a
            business.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - account_exists
                  detail:
                    type: string
                required:
                - code
                - detail
        '411':
          description: '`length_required`: A request body requires a Content-Length
            header.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - length_required
                  detail:
                    type: string
                required:
                - code
                - detail
        '413':
          description: '`payload_too_large`: The request body exceeds the size limit.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - payload_too_large
                  detail:
                    type: string
                required:
                - code
                - detail
        '415':
          description: '`unsupported_media_type`: The route does not accept this Content-Type.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - unsupported_media_type
                  detail:
                    type: string
                required:
                - code
                - detail
        '429':
          description: '`too_many_attempts`: A rate limit was reached.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - too_many_attempts
                  detail:
                    type: string
                required:
                - code
                - detail
          headers:
            Retry-After:
              description: Seconds to wait.
              schema:
                type: integer
        '503':
          description: '`service_unavailable`: The database is busy or unreachable.
            Retry the request.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - service_unavailable
                  detail:
                    type: string
                required:
                - code
                - detail
          headers:
            Retry-After:
              description: Seconds to wait.
              schema:
                type: integer
  /auth/code:
    post:
      operationId: requestCode
      description: Mail a sign-in code, whether or not the address has an account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          description: '`validation_error`: One or more fields are invalid. `malformed_request`:
            The request could not be parsed.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - validation_error
                    - malformed_request
                  detail:
                    type: string
                  errors:
                    type: object
                    additionalProperties: {}
                    description: Lists of error codes, keyed and nested like the request's
                      fields.
                required:
                - code
                - detail
        '411':
          description: '`length_required`: A request body requires a Content-Length
            header.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - length_required
                  detail:
                    type: string
                required:
                - code
                - detail
        '413':
          description: '`payload_too_large`: The request body exceeds the size limit.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - payload_too_large
                  detail:
                    type: string
                required:
                - code
                - detail
        '415':
          description: '`unsupported_media_type`: The route does not accept this Content-Type.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - unsupported_media_type
                  detail:
                    type: string
                required:
                - code
                - detail
        '429':
          description: '`too_many_attempts`: A rate limit was reached.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - too_many_attempts
                  detail:
                    type: string
                required:
                - code
                - detail
          headers:
            Retry-After:
              description: Seconds to wait.
              schema:
                type: integer
        '503':
          description: '`mail_unavailable`: The SMTP server did not accept the mail.
            `service_unavailable`: The database is busy or unreachable. Retry the
            request.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - mail_unavailable
                    - service_unavailable
                  detail:
                    type: string
                required:
                - code
                - detail
          headers:
            Retry-After:
              description: Seconds to wait.
              schema:
                type: integer
  /auth/sign-out:
    post:
      operationId: signOut
      description: Revoke this device's token only.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '401':
          description: '`not_authenticated`: The Authorization header is missing or
            invalid.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_authenticated
                  detail:
                    type: string
                required:
                - code
                - detail
        '503':
          description: '`service_unavailable`: The database is busy or unreachable.
            Retry the request.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - service_unavailable
                  detail:
                    type: string
                required:
                - code
                - detail
          headers:
            Retry-After:
              description: Seconds to wait.
              schema:
                type: integer
  /auth/verify:
    post:
      operationId: verifyCode
      description: Exchange a sign-in code for a token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerificationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          description: '`validation_error`: One or more fields are invalid. `malformed_request`:
            The request could not be parsed.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - validation_error
                    - malformed_request
                  detail:
                    type: string
                  errors:
                    type: object
                    additionalProperties: {}
                    description: Lists of error codes, keyed and nested like the request's
                      fields.
                required:
                - code
                - detail
        '401':
          description: '`invalid_code`: The code is wrong, expired or already used.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - invalid_code
                  detail:
                    type: string
                required:
                - code
                - detail
        '404':
          description: '`account_not_found`: No member has this e-mail address. The
            code stays valid for an application.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - account_not_found
                  detail:
                    type: string
                required:
                - code
                - detail
        '411':
          description: '`length_required`: A request body requires a Content-Length
            header.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - length_required
                  detail:
                    type: string
                required:
                - code
                - detail
        '413':
          description: '`payload_too_large`: The request body exceeds the size limit.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - payload_too_large
                  detail:
                    type: string
                required:
                - code
                - detail
        '415':
          description: '`unsupported_media_type`: The route does not accept this Content-Type.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - unsupported_media_type
                  detail:
                    type: string
                required:
                - code
                - detail
        '429':
          description: '`too_many_attempts`: A rate limit was reached.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - too_many_attempts
                  detail:
                    type: string
                required:
                - code
                - detail
          headers:
            Retry-After:
              description: Seconds to wait.
              schema:
                type: integer
        '503':
          description: '`service_unavailable`: The database is busy or unreachable.
            Retry the request.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - service_unavailable
                  detail:
                    type: string
                required:
                - code
                - detail
          headers:
            Retry-After:
              description: Seconds to wait.
              schema:
                type: integer
  /blobs/{key}:
    get:
      operationId: getBlob
      description: Download a photo.
      parameters:
      - in: path
        name: key
        schema:
          type: string
          pattern: ^[0-9a-f]{32}$
        required: true
      tags:
      - blobs
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        '404':
          description: '`not_found`: The resource does not exist.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_found
                  detail:
                    type: string
                required:
                - code
                - detail
        '503':
          description: '`service_unavailable`: The database is busy or unreachable.
            Retry the request.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - service_unavailable
                  detail:
                    type: string
                required:
                - code
                - detail
          headers:
            Retry-After:
              description: Seconds to wait.
              schema:
                type: integer
  /blobs/{key}/thumbnail:
    get:
      operationId: getThumbnail
      description: Download a photo's 320 px copy.
      parameters:
      - in: path
        name: key
        schema:
          type: string
          pattern: ^[0-9a-f]{32}$
        required: true
      tags:
      - blobs
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        '404':
          description: '`not_found`: The resource does not exist.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_found
                  detail:
                    type: string
                required:
                - code
                - detail
        '503':
          description: '`service_unavailable`: The database is busy or unreachable.
            Retry the request.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - service_unavailable
                  detail:
                    type: string
                required:
                - code
                - detail
          headers:
            Retry-After:
              description: Seconds to wait.
              schema:
                type: integer
  /business:
    get:
      operationId: getBusiness
      description: Return the caller's business, whatever its status.
      tags:
      - business
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Business'
          description: ''
        '401':
          description: '`not_authenticated`: The Authorization header is missing or
            invalid.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_authenticated
                  detail:
                    type: string
                required:
                - code
                - detail
        '503':
          description: '`service_unavailable`: The database is busy or unreachable.
            Retry the request.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - service_unavailable
                  detail:
                    type: string
                required:
                - code
                - detail
          headers:
            Retry-After:
              description: Seconds to wait.
              schema:
                type: integer
  /exports:
    post:
      operationId: requestExport
      description: Mail the caller the stock book as a CSV attachment.
      tags:
      - exports
      security:
      - tokenAuth: []
      responses:
        '202':
          description: No response body
        '401':
          description: '`not_authenticated`: The Authorization header is missing or
            invalid.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_authenticated
                  detail:
                    type: string
                required:
                - code
                - detail
        '403':
          description: '`business_inactive`: The business is not active.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - business_inactive
                  detail:
                    type: string
                required:
                - code
                - detail
        '429':
          description: '`too_many_attempts`: A rate limit was reached.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - too_many_attempts
                  detail:
                    type: string
                required:
                - code
                - detail
          headers:
            Retry-After:
              description: Seconds to wait.
              schema:
                type: integer
        '503':
          description: '`service_unavailable`: The database is busy or unreachable.
            Retry the request.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - service_unavailable
                  detail:
                    type: string
                required:
                - code
                - detail
          headers:
            Retry-After:
              description: Seconds to wait.
              schema:
                type: integer
  /health:
    get:
      operationId: getHealth
      description: Check that the server can query its database.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          description: '`service_unavailable`: The database is busy or unreachable.
            Retry the request.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - service_unavailable
                  detail:
                    type: string
                required:
                - code
                - detail
          headers:
            Retry-After:
              description: Seconds to wait.
              schema:
                type: integer
  /marketplace/businesses/{id}:
    patch:
      operationId: updateBusiness
      description: Change a business's status, its margin or both. Activation needs
        a margin.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - marketplace
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedBusinessChangeRequest'
      security:
      - marketplaceKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Business'
          description: ''
        '400':
          description: '`validation_error`: One or more fields are invalid. `malformed_request`:
            The request could not be parsed.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - validation_error
                    - malformed_request
                  detail:
                    type: string
                  errors:
                    type: object
                    additionalProperties: {}
                    description: Lists of error codes, keyed and nested like the request's
                      fields.
                required:
                - code
                - detail
        '401':
          description: '`not_authenticated`: The Authorization header is missing or
            invalid.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_authenticated
                  detail:
                    type: string
                required:
                - code
                - detail
        '404':
          description: '`not_found`: The resource does not exist.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_found
                  detail:
                    type: string
                required:
                - code
                - detail
        '409':
          description: '`duplicate_registration`: Another active or suspended business
            has this registration number.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - duplicate_registration
                  detail:
                    type: string
                required:
                - code
                - detail
        '411':
          description: '`length_required`: A request body requires a Content-Length
            header.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - length_required
                  detail:
                    type: string
                required:
                - code
                - detail
        '413':
          description: '`payload_too_large`: The request body exceeds the size limit.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - payload_too_large
                  detail:
                    type: string
                required:
                - code
                - detail
        '415':
          description: '`unsupported_media_type`: The route does not accept this Content-Type.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - unsupported_media_type
                  detail:
                    type: string
                required:
                - code
                - detail
        '503':
          description: '`service_unavailable`: The database is busy or unreachable.
            Retry the request.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - service_unavailable
                  detail:
                    type: string
                required:
                - code
                - detail
          headers:
            Retry-After:
              description: Seconds to wait.
              schema:
                type: integer
  /marketplace/items/{id}/return:
    post:
      operationId: recordReturn
      description: Return an item that is sold under the order.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - marketplace
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReturnRequest'
        required: true
      security:
      - marketplaceKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ItemStatus'
          description: ''
        '400':
          description: '`validation_error`: One or more fields are invalid. `malformed_request`:
            The request could not be parsed.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - validation_error
                    - malformed_request
                  detail:
                    type: string
                  errors:
                    type: object
                    additionalProperties: {}
                    description: Lists of error codes, keyed and nested like the request's
                      fields.
                required:
                - code
                - detail
        '401':
          description: '`not_authenticated`: The Authorization header is missing or
            invalid.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_authenticated
                  detail:
                    type: string
                required:
                - code
                - detail
        '404':
          description: '`not_found`: The resource does not exist.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_found
                  detail:
                    type: string
                required:
                - code
                - detail
        '409':
          description: '`not_sold`: The item is not sold under this order.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_sold
                  detail:
                    type: string
                required:
                - code
                - detail
        '411':
          description: '`length_required`: A request body requires a Content-Length
            header.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - length_required
                  detail:
                    type: string
                required:
                - code
                - detail
        '413':
          description: '`payload_too_large`: The request body exceeds the size limit.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - payload_too_large
                  detail:
                    type: string
                required:
                - code
                - detail
        '415':
          description: '`unsupported_media_type`: The route does not accept this Content-Type.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - unsupported_media_type
                  detail:
                    type: string
                required:
                - code
                - detail
        '503':
          description: '`service_unavailable`: The database is busy or unreachable.
            Retry the request.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - service_unavailable
                  detail:
                    type: string
                required:
                - code
                - detail
          headers:
            Retry-After:
              description: Seconds to wait.
              schema:
                type: integer
  /marketplace/items/{id}/sale:
    post:
      operationId: recordSale
      description: Sell an item. Confirm the order to the shopper only after a 200.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - marketplace
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaleRequest'
        required: true
      security:
      - marketplaceKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ItemStatus'
          description: ''
        '400':
          description: '`validation_error`: One or more fields are invalid. `malformed_request`:
            The request could not be parsed.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - validation_error
                    - malformed_request
                  detail:
                    type: string
                  errors:
                    type: object
                    additionalProperties: {}
                    description: Lists of error codes, keyed and nested like the request's
                      fields.
                required:
                - code
                - detail
        '401':
          description: '`not_authenticated`: The Authorization header is missing or
            invalid.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_authenticated
                  detail:
                    type: string
                required:
                - code
                - detail
        '404':
          description: '`not_found`: The resource does not exist.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_found
                  detail:
                    type: string
                required:
                - code
                - detail
        '409':
          description: '`not_listed`: Shoppers cannot see this item. `price_changed`:
            The retail price is not the item''s current one.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_listed
                    - price_changed
                  detail:
                    type: string
                required:
                - code
                - detail
        '411':
          description: '`length_required`: A request body requires a Content-Length
            header.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - length_required
                  detail:
                    type: string
                required:
                - code
                - detail
        '413':
          description: '`payload_too_large`: The request body exceeds the size limit.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - payload_too_large
                  detail:
                    type: string
                required:
                - code
                - detail
        '415':
          description: '`unsupported_media_type`: The route does not accept this Content-Type.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - unsupported_media_type
                  detail:
                    type: string
                required:
                - code
                - detail
        '503':
          description: '`service_unavailable`: The database is busy or unreachable.
            Retry the request.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - service_unavailable
                  detail:
                    type: string
                required:
                - code
                - detail
          headers:
            Retry-After:
              description: Seconds to wait.
              schema:
                type: integer
  /marketplace/listings:
    get:
      operationId: listListings
      description: Read one page of the shopper feed, latest `listedAt` first.
      parameters:
      - in: query
        name: after
        schema:
          type: string
          minLength: 1
        description: Opaque; it is part of the `next` URL.
      - in: query
        name: category
        schema:
          enum:
          - car
          - bag
          - jewellery
          - watch
          - other
          type: string
          x-spec-enum-id: 34d1b07d4a70baa3
          minLength: 1
      tags:
      - marketplace
      security:
      - marketplaceKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListingPage'
          description: ''
        '400':
          description: '`validation_error`: One or more fields are invalid.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - validation_error
                  detail:
                    type: string
                  errors:
                    type: object
                    additionalProperties: {}
                    description: Lists of error codes, keyed and nested like the request's
                      fields.
                required:
                - code
                - detail
        '401':
          description: '`not_authenticated`: The Authorization header is missing or
            invalid.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_authenticated
                  detail:
                    type: string
                required:
                - code
                - detail
        '503':
          description: '`service_unavailable`: The database is busy or unreachable.
            Retry the request.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - service_unavailable
                  detail:
                    type: string
                required:
                - code
                - detail
          headers:
            Retry-After:
              description: Seconds to wait.
              schema:
                type: integer
  /marketplace/listings/{id}:
    get:
      operationId: getListing
      description: Read one listing, if shoppers can see it.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - marketplace
      security:
      - marketplaceKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: ''
        '401':
          description: '`not_authenticated`: The Authorization header is missing or
            invalid.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_authenticated
                  detail:
                    type: string
                required:
                - code
                - detail
        '404':
          description: '`not_found`: The resource does not exist.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_found
                  detail:
                    type: string
                required:
                - code
                - detail
        '503':
          description: '`service_unavailable`: The database is busy or unreachable.
            Retry the request.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - service_unavailable
                  detail:
                    type: string
                required:
                - code
                - detail
          headers:
            Retry-After:
              description: Seconds to wait.
              schema:
                type: integer
  /marketplace/views:
    put:
      operationId: storeItemViews
      description: Store weekly view totals, all or none.
      tags:
      - marketplace
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ItemViewsBatchRequest'
        required: true
      security:
      - marketplaceKey: []
      responses:
        '204':
          description: No response body
        '400':
          description: '`validation_error`: One or more fields are invalid. `malformed_request`:
            The request could not be parsed.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - validation_error
                    - malformed_request
                  detail:
                    type: string
                  errors:
                    type: object
                    additionalProperties: {}
                    description: Lists of error codes, keyed and nested like the request's
                      fields.
                required:
                - code
                - detail
        '401':
          description: '`not_authenticated`: The Authorization header is missing or
            invalid.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_authenticated
                  detail:
                    type: string
                required:
                - code
                - detail
        '411':
          description: '`length_required`: A request body requires a Content-Length
            header.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - length_required
                  detail:
                    type: string
                required:
                - code
                - detail
        '413':
          description: '`payload_too_large`: The request body exceeds the size limit.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - payload_too_large
                  detail:
                    type: string
                required:
                - code
                - detail
        '415':
          description: '`unsupported_media_type`: The route does not accept this Content-Type.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - unsupported_media_type
                  detail:
                    type: string
                required:
                - code
                - detail
        '503':
          description: '`service_unavailable`: The database is busy or unreachable.
            Retry the request.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - service_unavailable
                  detail:
                    type: string
                required:
                - code
                - detail
          headers:
            Retry-After:
              description: Seconds to wait.
              schema:
                type: integer
  /members:
    get:
      operationId: listMembers
      description: List the team, oldest member first.
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Member'
          description: ''
        '401':
          description: '`not_authenticated`: The Authorization header is missing or
            invalid.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_authenticated
                  detail:
                    type: string
                required:
                - code
                - detail
        '403':
          description: '`business_inactive`: The business is not active.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - business_inactive
                  detail:
                    type: string
                required:
                - code
                - detail
        '503':
          description: '`service_unavailable`: The database is busy or unreachable.
            Retry the request.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - service_unavailable
                  detail:
                    type: string
                required:
                - code
                - detail
          headers:
            Retry-After:
              description: Seconds to wait.
              schema:
                type: integer
    post:
      operationId: addMember
      description: Add a staff member, and mail the invitation.
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        '400':
          description: '`validation_error`: One or more fields are invalid. `malformed_request`:
            The request could not be parsed.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - validation_error
                    - malformed_request
                  detail:
                    type: string
                  errors:
                    type: object
                    additionalProperties: {}
                    description: Lists of error codes, keyed and nested like the request's
                      fields.
                required:
                - code
                - detail
        '401':
          description: '`not_authenticated`: The Authorization header is missing or
            invalid.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_authenticated
                  detail:
                    type: string
                required:
                - code
                - detail
        '403':
          description: '`owner_required`: Only an owner can add or remove other members.
            `business_inactive`: The business is not active.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - owner_required
                    - business_inactive
                  detail:
                    type: string
                required:
                - code
                - detail
        '409':
          description: '`account_exists`: This e-mail address already belongs to a
            business.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - account_exists
                  detail:
                    type: string
                required:
                - code
                - detail
        '411':
          description: '`length_required`: A request body requires a Content-Length
            header.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - length_required
                  detail:
                    type: string
                required:
                - code
                - detail
        '413':
          description: '`payload_too_large`: The request body exceeds the size limit.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - payload_too_large
                  detail:
                    type: string
                required:
                - code
                - detail
        '415':
          description: '`unsupported_media_type`: The route does not accept this Content-Type.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - unsupported_media_type
                  detail:
                    type: string
                required:
                - code
                - detail
        '503':
          description: '`service_unavailable`: The database is busy or unreachable.
            Retry the request.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - service_unavailable
                  detail:
                    type: string
                required:
                - code
                - detail
          headers:
            Retry-After:
              description: Seconds to wait.
              schema:
                type: integer
  /members/{member_id}:
    delete:
      operationId: removeMember
      description: 'Remove a member and revoke their tokens. With the caller''s own
        id: leave or decline.'
      parameters:
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '401':
          description: '`not_authenticated`: The Authorization header is missing or
            invalid.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_authenticated
                  detail:
                    type: string
                required:
                - code
                - detail
        '403':
          description: '`owner_required`: Only an owner can add or remove other members.
            `business_inactive`: The business is not active.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - owner_required
                    - business_inactive
                  detail:
                    type: string
                required:
                - code
                - detail
        '404':
          description: '`not_found`: The resource does not exist.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_found
                  detail:
                    type: string
                required:
                - code
                - detail
        '409':
          description: '`last_owner`: A business must keep at least one owner.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - last_owner
                  detail:
                    type: string
                required:
                - code
                - detail
        '503':
          description: '`service_unavailable`: The database is busy or unreachable.
            Retry the request.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - service_unavailable
                  detail:
                    type: string
                required:
                - code
                - detail
          headers:
            Retry-After:
              description: Seconds to wait.
              schema:
                type: integer
  /members/{member_id}/join:
    post:
      operationId: joinTeam
      description: Accept the caller's own invitation. Repeating the call changes
        nothing.
      parameters:
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        '401':
          description: '`not_authenticated`: The Authorization header is missing or
            invalid.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_authenticated
                  detail:
                    type: string
                required:
                - code
                - detail
        '403':
          description: '`business_inactive`: The business is not active.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - business_inactive
                  detail:
                    type: string
                required:
                - code
                - detail
        '404':
          description: '`not_found`: The resource does not exist.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_found
                  detail:
                    type: string
                required:
                - code
                - detail
        '503':
          description: '`service_unavailable`: The database is busy or unreachable.
            Retry the request.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - service_unavailable
                  detail:
                    type: string
                required:
                - code
                - detail
          headers:
            Retry-After:
              description: Seconds to wait.
              schema:
                type: integer
  /photos/{id}:
    put:
      operationId: uploadPhoto
      description: Upload the JPEG of a photo that an item names. A repeat returns
        the same key.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      requestBody:
        content:
          image/jpeg:
            schema:
              type: string
              format: binary
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadedPhoto'
          description: ''
        '400':
          description: '`invalid_photo`: The body is not a complete 1600 x 1600 JPEG.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - invalid_photo
                  detail:
                    type: string
                required:
                - code
                - detail
        '401':
          description: '`not_authenticated`: The Authorization header is missing or
            invalid.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_authenticated
                  detail:
                    type: string
                required:
                - code
                - detail
        '403':
          description: '`business_inactive`: The business is not active.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - business_inactive
                  detail:
                    type: string
                required:
                - code
                - detail
        '404':
          description: '`not_found`: The resource does not exist.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_found
                  detail:
                    type: string
                required:
                - code
                - detail
        '411':
          description: '`length_required`: A request body requires a Content-Length
            header.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - length_required
                  detail:
                    type: string
                required:
                - code
                - detail
        '413':
          description: '`payload_too_large`: The request body exceeds the size limit.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - payload_too_large
                  detail:
                    type: string
                required:
                - code
                - detail
        '415':
          description: '`unsupported_media_type`: The route does not accept this Content-Type.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - unsupported_media_type
                  detail:
                    type: string
                required:
                - code
                - detail
        '503':
          description: '`service_unavailable`: The database is busy or unreachable.
            Retry the request.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - service_unavailable
                  detail:
                    type: string
                required:
                - code
                - detail
          headers:
            Retry-After:
              description: Seconds to wait.
              schema:
                type: integer
  /sync:
    get:
      operationId: pullChanges
      description: Read one page of what changed after the cursor.
      parameters:
      - in: query
        name: since
        schema:
          type: string
        description: The last cursor; omit it at first.
      tags:
      - sync
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Changes'
          description: ''
        '400':
          description: '`invalid_cursor`: The cursor is malformed, another business''s
            or ahead of the server.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - invalid_cursor
                  detail:
                    type: string
                required:
                - code
                - detail
        '401':
          description: '`not_authenticated`: The Authorization header is missing or
            invalid.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_authenticated
                  detail:
                    type: string
                required:
                - code
                - detail
        '403':
          description: '`business_inactive`: The business is not active.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - business_inactive
                  detail:
                    type: string
                required:
                - code
                - detail
        '503':
          description: '`service_unavailable`: The database is busy or unreachable.
            Retry the request.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - service_unavailable
                  detail:
                    type: string
                required:
                - code
                - detail
          headers:
            Retry-After:
              description: Seconds to wait.
              schema:
                type: integer
    post:
      operationId: pushOperations
      description: Apply operations in order. An invalid one is rejected without blocking
        the others.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResults'
          description: ''
        '400':
          description: '`validation_error`: One or more fields are invalid. `malformed_request`:
            The request could not be parsed.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - validation_error
                    - malformed_request
                  detail:
                    type: string
                  errors:
                    type: object
                    additionalProperties: {}
                    description: Lists of error codes, keyed and nested like the request's
                      fields.
                required:
                - code
                - detail
        '401':
          description: '`not_authenticated`: The Authorization header is missing or
            invalid.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - not_authenticated
                  detail:
                    type: string
                required:
                - code
                - detail
        '403':
          description: '`business_inactive`: The business is not active.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - business_inactive
                  detail:
                    type: string
                required:
                - code
                - detail
        '411':
          description: '`length_required`: A request body requires a Content-Length
            header.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - length_required
                  detail:
                    type: string
                required:
                - code
                - detail
        '413':
          description: '`payload_too_large`: The request body exceeds the size limit.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - payload_too_large
                  detail:
                    type: string
                required:
                - code
                - detail
        '415':
          description: '`unsupported_media_type`: The route does not accept this Content-Type.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - unsupported_media_type
                  detail:
                    type: string
                required:
                - code
                - detail
        '503':
          description: '`service_unavailable`: The database is busy or unreachable.
            Retry the request.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  code:
                    type: string
                    enum:
                    - service_unavailable
                  detail:
                    type: string
                required:
                - code
                - detail
          headers:
            Retry-After:
              description: Seconds to wait.
              schema:
                type: integer
components:
  schemas:
    ApplicationRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 64
        name:
          type: string
          minLength: 1
          maxLength: 200
        registrationNo:
          type: string
          minLength: 1
          maxLength: 64
        sectors:
          type: array
          items:
            enum:
            - usedCars
            - watches
            - bags
            - jewellery
            - property
            - drones
            - travel
            - food
            - other
            type: string
            x-spec-enum-id: 66a7a079ee31f1ed
          maxItems: 9
          minItems: 1
      required:
      - code
      - email
      - name
      - registrationNo
      - sectors
    Business:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        registrationNo:
          type: string
        sectors:
          type: array
          items:
            enum:
            - usedCars
            - watches
            - bags
            - jewellery
            - property
            - drones
            - travel
            - food
            - other
            type: string
            x-spec-enum-id: 66a7a079ee31f1ed
        status:
          enum:
          - pending
          - active
          - rejected
          - suspended
          type: string
          x-spec-enum-id: 11ca09ad2edeb3d2
        marginPct:
          type: number
          format: double
          nullable: true
          description: Null until agreed.
        currency:
          type: string
          description: ISO 4217 code.
        appliedAt:
          type: string
          format: date-time
        activatedAt:
          type: string
          format: date-time
          nullable: true
        supportEmail:
          type: string
      required:
      - activatedAt
      - appliedAt
      - currency
      - id
      - marginPct
      - name
      - registrationNo
      - sectors
      - status
      - supportEmail
    CarDetails:
      type: object
      properties:
        regMonth:
          type: string
          pattern: ^[1-9][0-9]{3}-(0[1-9]|1[0-2])$
        coeExpiry:
          type: string
          format: date
        mileageKm:
          type: integer
          maximum: 2000000
          minimum: 0
      required:
      - coeExpiry
      - mileageKm
      - regMonth
    CarDetailsRequest:
      type: object
      properties:
        regMonth:
          type: string
          minLength: 1
          pattern: ^[1-9][0-9]{3}-(0[1-9]|1[0-2])$
        coeExpiry:
          type: string
          format: date
        mileageKm:
          type: integer
          maximum: 2000000
          minimum: 0
      required:
      - coeExpiry
      - mileageKm
      - regMonth
    ChangedItemFieldsRequest:
      type: object
      properties:
        category:
          enum:
          - car
          - bag
          - jewellery
          - watch
          - other
          type: string
          x-spec-enum-id: 34d1b07d4a70baa3
        brand:
          type: string
          minLength: 1
          maxLength: 80
        model:
          type: string
          minLength: 1
          maxLength: 80
        materials:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 80
          maxItems: 10
        condition:
          enum:
          - new
          - excellent
          - good
          - fair
          - poor
          type: string
          x-spec-enum-id: 2e8ec0e782cd32ac
        ownPrice:
          type: integer
          maximum: 10000000000
          minimum: 1
          format: int64
        carDetails:
          allOf:
          - $ref: '#/components/schemas/CarDetailsRequest'
          nullable: true
        luxuryDetails:
          allOf:
          - $ref: '#/components/schemas/LuxuryDetailsRequest'
          nullable: true
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 8
        createdAt:
          type: string
          format: date-time
        stockReference:
          type: string
          maxLength: 80
        notes:
          type: string
          maxLength: 1000
    Changes:
      type: object
      properties:
        cursor:
          type: string
        hasMore:
          type: boolean
        business:
          $ref: '#/components/schemas/Business'
        items:
          type: array
          items:
            $ref: '#/components/schemas/Item'
        itemViews:
          type: array
          items:
            $ref: '#/components/schemas/ItemViews'
        pickLists:
          type: array
          items:
            $ref: '#/components/schemas/PickList'
          nullable: true
      required:
      - business
      - cursor
      - hasMore
      - itemViews
      - items
      - pickLists
    CreateItemOperationRequest:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: The idempotency key, and the id of the status event.
        type:
          type: string
          minLength: 1
        itemId:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
          description: When the dealer acted. It only dates the history.
        fields:
          $ref: '#/components/schemas/ItemFieldsRequest'
      required:
      - clientId
      - fields
      - itemId
      - type
      - updatedAt
    DeleteItemOperationRequest:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: The idempotency key, and the id of the status event.
        type:
          type: string
          minLength: 1
        itemId:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
          description: When the dealer acted. It only dates the history.
      required:
      - clientId
      - itemId
      - type
      - updatedAt
    EmailRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
      required:
      - email
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
          x-spec-enum-id: 1a8344f4f44a3351
      required:
      - status
    Item:
      type: object
      properties:
        id:
          type: string
          format: uuid
        category:
          enum:
          - car
          - bag
          - jewellery
          - watch
          - other
          type: string
          x-spec-enum-id: 34d1b07d4a70baa3
        brand:
          type: string
        model:
          type: string
        materials:
          type: array
          items:
            type: string
        condition:
          enum:
          - new
          - excellent
          - good
          - fair
          - poor
          type: string
          x-spec-enum-id: 2e8ec0e782cd32ac
        retailPrice:
          type: integer
          description: Minor units.
        carDetails:
          allOf:
          - $ref: '#/components/schemas/CarDetails'
          nullable: true
        luxuryDetails:
          allOf:
          - $ref: '#/components/schemas/LuxuryDetails'
          nullable: true
        listedAt:
          type: string
          format: date-time
        revision:
          type: integer
          description: Of two copies, the higher one is newer.
        ownPrice:
          type: integer
          description: Minor units.
        status:
          enum:
          - listed
          - offShelf
          - sold
          - returned
          type: string
          x-spec-enum-id: 84035a2ad4aa8099
        deleted:
          type: boolean
        stockReference:
          type: string
        notes:
          type: string
        createdAt:
          type: string
          format: date-time
        soldAt:
          type: string
          format: date-time
          nullable: true
        returnedAt:
          type: string
          format: date-time
          nullable: true
        updatedAt:
          type: string
          format: date-time
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        statusEvents:
          type: array
          items:
            $ref: '#/components/schemas/StatusEvent'
        priceEvents:
          type: array
          items:
            $ref: '#/components/schemas/PriceEvent'
      required:
      - brand
      - carDetails
      - category
      - condition
      - createdAt
      - deleted
      - id
      - listedAt
      - luxuryDetails
      - materials
      - model
      - notes
      - ownPrice
      - photos
      - priceEvents
      - retailPrice
      - returnedAt
      - revision
      - soldAt
      - status
      - statusEvents
      - stockReference
      - updatedAt
    ItemFieldsRequest:
      type: object
      properties:
        category:
          enum:
          - car
          - bag
          - jewellery
          - watch
          - other
          type: string
          x-spec-enum-id: 34d1b07d4a70baa3
        brand:
          type: string
          minLength: 1
          maxLength: 80
        model:
          type: string
          minLength: 1
          maxLength: 80
        materials:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 80
          maxItems: 10
        condition:
          enum:
          - new
          - excellent
          - good
          - fair
          - poor
          type: string
          x-spec-enum-id: 2e8ec0e782cd32ac
        ownPrice:
          type: integer
          maximum: 10000000000
          minimum: 1
          format: int64
        carDetails:
          allOf:
          - $ref: '#/components/schemas/CarDetailsRequest'
          nullable: true
        luxuryDetails:
          allOf:
          - $ref: '#/components/schemas/LuxuryDetailsRequest'
          nullable: true
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 8
        createdAt:
          type: string
          format: date-time
        stockReference:
          type: string
          maxLength: 80
        notes:
          type: string
          maxLength: 1000
      required:
      - brand
      - category
      - condition
      - model
      - ownPrice
      - photoIds
    ItemStatus:
      type: object
      properties:
        status:
          enum:
          - listed
          - offShelf
          - sold
          - returned
          type: string
          x-spec-enum-id: 84035a2ad4aa8099
          description: The item's current status.
      required:
      - status
    ItemViews:
      type: object
      properties:
        itemId:
          type: string
          format: uuid
        weekStart:
          type: string
          format: date
          description: A Monday.
        count:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - count
      - itemId
      - weekStart
    ItemViewsBatchRequest:
      type: object
      properties:
        itemViews:
          type: array
          items:
            $ref: '#/components/schemas/ItemViewsRequest'
          maxItems: 1000
      required:
      - itemViews
    ItemViewsRequest:
      type: object
      properties:
        itemId:
          type: string
          format: uuid
        weekStart:
          type: string
          format: date
          description: A Monday.
        count:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - count
      - itemId
      - weekStart
    Listing:
      type: object
      properties:
        id:
          type: string
          format: uuid
        category:
          enum:
          - car
          - bag
          - jewellery
          - watch
          - other
          type: string
          x-spec-enum-id: 34d1b07d4a70baa3
        brand:
          type: string
        model:
          type: string
        materials:
          type: array
          items:
            type: string
        condition:
          enum:
          - new
          - excellent
          - good
          - fair
          - poor
          type: string
          x-spec-enum-id: 2e8ec0e782cd32ac
        retailPrice:
          type: integer
          description: Minor units.
        carDetails:
          allOf:
          - $ref: '#/components/schemas/CarDetails'
          nullable: true
        luxuryDetails:
          allOf:
          - $ref: '#/components/schemas/LuxuryDetails'
          nullable: true
        listedAt:
          type: string
          format: date-time
        businessName:
          type: string
        currency:
          type: string
          description: ISO 4217 code.
        photoUrls:
          type: array
          items:
            type: string
            format: uri
      required:
      - brand
      - businessName
      - carDetails
      - category
      - condition
      - currency
      - id
      - listedAt
      - luxuryDetails
      - materials
      - model
      - photoUrls
      - retailPrice
    ListingPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Listing'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    LuxuryDetails:
      type: object
      properties:
        boxContents:
          type: array
          items:
            enum:
            - box
            - dustBag
            - receipt
            - certificate
            - cards
            - strap
            type: string
            x-spec-enum-id: 80e99eba707f8d37
          maxItems: 6
      required:
      - boxContents
    LuxuryDetailsRequest:
      type: object
      properties:
        boxContents:
          type: array
          items:
            enum:
            - box
            - dustBag
            - receipt
            - certificate
            - cards
            - strap
            type: string
            x-spec-enum-id: 80e99eba707f8d37
          maxItems: 6
      required:
      - boxContents
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
        businessId:
          type: string
          format: uuid
        email:
          type: string
        role:
          enum:
          - owner
          - staff
          type: string
          x-spec-enum-id: b725db34c3e48767
        createdAt:
          type: string
          format: date-time
        joinedAt:
          type: string
          format: date-time
          nullable: true
          description: Null until an invited member joins.
      required:
      - businessId
      - createdAt
      - email
      - id
      - joinedAt
      - role
    OperationRequest:
      oneOf:
      - $ref: '#/components/schemas/CreateItemOperationRequest'
      - $ref: '#/components/schemas/UpdateItemOperationRequest'
      - $ref: '#/components/schemas/TakeOffItemOperationRequest'
      - $ref: '#/components/schemas/RelistItemOperationRequest'
      - $ref: '#/components/schemas/DeleteItemOperationRequest'
      discriminator:
        propertyName: type
        mapping:
          createItem: '#/components/schemas/CreateItemOperationRequest'
          updateItem: '#/components/schemas/UpdateItemOperationRequest'
          takeOffItem: '#/components/schemas/TakeOffItemOperationRequest'
          relistItem: '#/components/schemas/RelistItemOperationRequest'
          deleteItem: '#/components/schemas/DeleteItemOperationRequest'
    OperationResult:
      type: object
      properties:
        clientId:
          type: string
        outcome:
          enum:
          - applied
          - conflict
          - rejected
          type: string
          x-spec-enum-id: 3983a2682dcb3457
        conflict:
          enum:
          - sold
          - deleted
          - stale
          type: string
          x-spec-enum-id: 7c7c352a4b60cc17
        item:
          allOf:
          - $ref: '#/components/schemas/Item'
          nullable: true
        errors:
          type: object
          additionalProperties: {}
          description: Codes, nested like the fields.
      required:
      - clientId
      - item
      - outcome
    PatchedBusinessChangeRequest:
      type: object
      properties:
        status:
          enum:
          - pending
          - active
          - rejected
          - suspended
          type: string
          x-spec-enum-id: ece084287fbd42b3
        marginPct:
          type: number
          format: double
          maximum: 100
          minimum: 0
    Photo:
      type: object
      properties:
        id:
          type: string
          format: uuid
        blobKey:
          type: string
          nullable: true
          description: Null until uploaded.
        width:
          type: integer
        height:
          type: integer
      required:
      - blobKey
      - height
      - id
      - width
    PickList:
      type: object
      properties:
        category:
          enum:
          - car
          - bag
          - jewellery
          - watch
          - other
          type: string
          x-spec-enum-id: 34d1b07d4a70baa3
        field:
          enum:
          - brand
          - model
          - material
          type: string
          x-spec-enum-id: c651be5d3a896de4
        brand:
          type: string
          nullable: true
          description: Set on model lists only.
        values:
          type: array
          items:
            type: string
      required:
      - brand
      - category
      - field
      - values
    PriceEvent:
      type: object
      properties:
        to:
          type: integer
        at:
          type: string
          format: date-time
        memberEmail:
          type: string
        from:
          type: integer
      required:
      - at
      - from
      - memberEmail
      - to
    PushRequest:
      type: object
      properties:
        operations:
          type: array
          items:
            $ref: '#/components/schemas/OperationRequest'
          maxItems: 100
      required:
      - operations
    PushResults:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OperationResult'
      required:
      - results
    RelistItemOperationRequest:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: The idempotency key, and the id of the status event.
        type:
          type: string
          minLength: 1
        itemId:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
          description: When the dealer acted. It only dates the history.
        previousEventId:
          type: string
          format: uuid
          description: The last status event that the phone showed.
      required:
      - clientId
      - itemId
      - previousEventId
      - type
      - updatedAt
    ReturnRequest:
      type: object
      properties:
        orderId:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - orderId
    SaleRequest:
      type: object
      properties:
        orderId:
          type: string
          minLength: 1
          maxLength: 200
        retailPrice:
          type: integer
          description: The price that the shopper saw, in minor units.
      required:
      - orderId
      - retailPrice
    Session:
      type: object
      properties:
        token:
          type: string
        member:
          $ref: '#/components/schemas/Member'
        business:
          $ref: '#/components/schemas/Business'
      required:
      - business
      - member
      - token
    StatusEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        to:
          enum:
          - listed
          - offShelf
          - sold
          - returned
          type: string
          x-spec-enum-id: 84035a2ad4aa8099
        at:
          type: string
          format: date-time
        actor:
          enum:
          - merchant
          - marketplace
          type: string
          x-spec-enum-id: 8a0038c2460b0dfb
        memberEmail:
          type: string
          nullable: true
        from:
          enum:
          - listed
          - offShelf
          - sold
          - returned
          - null
          type: string
          x-spec-enum-id: 84035a2ad4aa8099
          nullable: true
      required:
      - actor
      - at
      - from
      - id
      - memberEmail
      - to
    TakeOffItemOperationRequest:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: The idempotency key, and the id of the status event.
        type:
          type: string
          minLength: 1
        itemId:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
          description: When the dealer acted. It only dates the history.
      required:
      - clientId
      - itemId
      - type
      - updatedAt
    UpdateItemOperationRequest:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
          description: The idempotency key, and the id of the status event.
        type:
          type: string
          minLength: 1
        itemId:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
          description: When the dealer acted. It only dates the history.
        previousFields:
          allOf:
          - $ref: '#/components/schemas/ChangedItemFieldsRequest'
          description: The keys of `fields`, as the form loaded them.
        fields:
          $ref: '#/components/schemas/ChangedItemFieldsRequest'
      required:
      - clientId
      - fields
      - itemId
      - previousFields
      - type
      - updatedAt
    UploadedPhoto:
      type: object
      properties:
        blobKey:
          type: string
      required:
      - blobKey
    VerificationRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - code
      - email
  securitySchemes:
    marketplaceKey:
      type: http
      scheme: bearer
      description: MARKETPLACE_API_KEY
    tokenAuth:
      type: apiKey
      in: header
      name: Authorization
      description: Token-based authentication with required prefix "Token"
