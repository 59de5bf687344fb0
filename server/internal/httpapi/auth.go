package httpapi

import (
	"context"
	"errors"

	"auxpopuli/server/internal/account"
	"auxpopuli/server/internal/protocol"
)

func (h *handlers) Register(ctx context.Context, request protocol.RegisterRequestObject) (protocol.RegisterResponseObject, error) {
	// A mistyped address or a short password is not an account creation.
	if err := account.ValidateCredentials(request.Body.Email, request.Body.Password); err != nil {
		return nil, err
	}
	if !h.limits.registrations.Allow(getClientAddress(ctx)) {
		return nil, errRateLimited
	}
	session, err := h.Accounts.Register(ctx, request.Body.Email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	return protocol.Register201JSONResponse(h.convertSession(session)), nil
}

func (h *handlers) Login(ctx context.Context, request protocol.LoginRequestObject) (protocol.LoginResponseObject, error) {
	session, err := h.limitSignIn(ctx, func() (account.Session, error) {
		return h.Accounts.Login(ctx, request.Body.Email, request.Body.Password)
	})
	if err != nil {
		return nil, err
	}
	return protocol.Login200JSONResponse(h.convertSession(session)), nil
}

func (h *handlers) RequestPasswordReset(ctx context.Context, request protocol.RequestPasswordResetRequestObject) (protocol.RequestPasswordResetResponseObject, error) {
	if !h.limits.resetRequests.Allow(getClientAddress(ctx)) {
		return nil, errRateLimited
	}
	if err := h.Accounts.RequestPasswordReset(ctx, request.Body.Email); err != nil {
		return nil, err
	}
	return protocol.RequestPasswordReset204Response{}, nil
}

func (h *handlers) ConfirmPasswordReset(ctx context.Context, request protocol.ConfirmPasswordResetRequestObject) (protocol.ConfirmPasswordResetResponseObject, error) {
	session, err := h.limitSignIn(ctx, func() (account.Session, error) {
		return h.Accounts.ConfirmPasswordReset(ctx, request.Body.Email, request.Body.ResetCode, request.Body.Password)
	})
	if err != nil {
		return nil, err
	}
	// The reset is committed, and the hub's periodic check closes the sockets if this call fails.
	if err := h.Hub.CloseRevokedHostSockets(ctx, session.Account.ID); err != nil {
		h.Logger.Warn("close revoked host sockets", "error", err)
	}
	return protocol.ConfirmPasswordReset200JSONResponse(h.convertSession(session)), nil
}

// limitSignIn counts a wrong password or reset code against the client address.
func (h *handlers) limitSignIn(ctx context.Context, signIn func() (account.Session, error)) (account.Session, error) {
	address := getClientAddress(ctx)
	if h.limits.failedSignIns.IsExhausted(address) {
		return account.Session{}, errRateLimited
	}
	session, err := signIn()
	if errors.Is(err, account.ErrInvalidCredentials) || errors.Is(err, account.ErrInvalidResetCode) {
		h.limits.failedSignIns.RecordFailure(address)
	}
	return session, err
}

func (h *handlers) convertSession(session account.Session) protocol.Session {
	return protocol.Session{Token: session.Token, Account: h.convertAccount(session.Account)}
}
