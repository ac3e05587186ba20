// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.30;

import {EIP712} from "@openzeppelin/contracts/utils/cryptography/EIP712.sol";
import {P256} from "@openzeppelin/contracts/utils/cryptography/P256.sol";
import {WebAuthn} from "@openzeppelin/contracts/utils/cryptography/WebAuthn.sol";
import {Math} from "@openzeppelin/contracts/utils/math/Math.sol";

/// Decides whether a passkey-signed action may run now.
abstract contract PasskeyOwned is EIP712 {
    /// An assertion by the passkey (`x`, `y`) over the EIP-712 hash of an action, `nonce` and `deadline`.
    struct Authorization {
        bytes32 nonce;
        uint256 deadline;
        bytes32 x;
        bytes32 y;
        WebAuthn.WebAuthnAuth assertion;
    }

    uint256 private constant NOTICE_PERIOD = 1 hours;
    uint256 private constant EXECUTION_WINDOW = 1 days;

    /// Revoking a nonce with this prefix does not prevent its notice. Otherwise the operator could
    /// block every exit by front-running the notice with a revocation.
    bytes12 private constant EXIT_NONCE_PREFIX = "onefold-exit";

    /// The operator's contract, which relays actions and is the other side of swaps and settlements.
    address public immutable desk;

    uint256 public passkeyCount;
    mapping(bytes32 x => mapping(bytes32 y => bool)) public isPasskey;
    mapping(bytes32 nonce => bool) private isNonceUsed;
    mapping(bytes32 nonce => bool) private isNonceRevoked;
    mapping(bytes32 actionHash => uint256) private executableTimes;

    event NoticeGiven(bytes32 indexed nonce, uint256 executableAt, uint256 expiresAt);
    event NonceRevoked(bytes32 indexed nonce);

    error CallerNotAllowed();
    error InvalidSignature();
    error DeadlinePassed();
    error UsedNonce();
    error RevokedNonce();
    error DeadlineWithinNoticePeriod();
    error NoticePeriodNotOver();
    error InvalidPasskey();
    error LastPasskey();

    modifier onlyDesk() {
        require(msg.sender == desk, CallerNotAllowed());
        _;
    }

    constructor(address desk_) EIP712("Onefold", "1") {
        desk = desk_;
    }

    /// Cancels a signed action. It has no effect on a notice that is already given.
    function revokeNonce(bytes32 nonce) external onlyDesk {
        isNonceRevoked[nonce] = true;
        emit NonceRevoked(nonce);
    }

    /// Returns true and consumes the nonce if the action may run, or false if this call gave notice of it.
    /// `encodedAction` is the action's type hash followed by its own fields, each encoded as in EIP-712.
    function _authorizeAction(bytes memory encodedAction, Authorization calldata authorization)
        internal
        returns (bool)
    {
        require(block.timestamp <= authorization.deadline, DeadlinePassed());
        require(!isNonceUsed[authorization.nonce], UsedNonce());
        bytes32 actionHash =
            _hashTypedDataV4(keccak256(abi.encodePacked(encodedAction, authorization.nonce, authorization.deadline)));
        require(_isSignedByPasskey(actionHash, authorization), InvalidSignature());

        uint256 executableAt = executableTimes[actionHash];
        if (msg.sender == desk) {
            require(!isNonceRevoked[authorization.nonce], RevokedNonce());
        } else if (executableAt == 0 || block.timestamp > executableAt + EXECUTION_WINDOW) {
            _giveNotice(actionHash, authorization.nonce, authorization.deadline);
            return false;
        } else {
            require(block.timestamp >= executableAt, NoticePeriodNotOver());
        }
        isNonceUsed[authorization.nonce] = true;
        return true;
    }

    function _addPasskey(bytes32 x, bytes32 y) internal {
        require(P256.isValidPublicKey(x, y) && !isPasskey[x][y], InvalidPasskey());
        isPasskey[x][y] = true;
        passkeyCount++;
    }

    function _removePasskey(bytes32 x, bytes32 y) internal {
        require(isPasskey[x][y], InvalidPasskey());
        require(passkeyCount > 1, LastPasskey());
        isPasskey[x][y] = false;
        passkeyCount--;
    }

    function _isSignedByPasskey(bytes32 actionHash, Authorization calldata authorization) private view returns (bool) {
        return isPasskey[authorization.x][authorization.y]
            && WebAuthn.verify(abi.encodePacked(actionHash), authorization.assertion, authorization.x, authorization.y);
    }

    function _giveNotice(bytes32 actionHash, bytes32 nonce, uint256 deadline) private {
        require(!isNonceRevoked[nonce] || bytes12(nonce) == EXIT_NONCE_PREFIX, RevokedNonce());
        uint256 executableAt = block.timestamp + NOTICE_PERIOD;
        require(deadline >= executableAt, DeadlineWithinNoticePeriod());
        executableTimes[actionHash] = executableAt;
        emit NoticeGiven(nonce, executableAt, Math.min(deadline, executableAt + EXECUTION_WINDOW));
    }
}
