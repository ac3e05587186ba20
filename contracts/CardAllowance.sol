// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.30;

import {Math} from "@openzeppelin/contracts/utils/math/Math.sol";

/// Bounds what the operator can take for the card without a signature, per UTC day and in cash units.
abstract contract CardAllowance {
    struct Usage {
        uint256 day;
        /// Cash collected, plus what auto-sales paid below the oracle's value, less cash paid back.
        uint256 collected;
        /// The oracle's value of the tokens sold. Nothing restores it, or a loop could sell every token.
        uint256 sold;
    }

    /// Leaves room for tips, the auto-sell buffer, and two local days within one UTC day.
    uint256 private constant CAP_MULTIPLIER = 2;
    uint256 private constant MIN_PROCEEDS_PERCENT = 97;

    uint256 public dailyLimit;
    address[] private autoSellTokens;
    Usage private storedUsage;

    error CapExceeded();
    error TokenNotListed();
    error PriceOutOfBounds();

    function getRemainingCaps() public view returns (uint256 collectible, uint256 sellable) {
        Usage memory usage = _getUsageToday();
        uint256 cap = Math.saturatingMul(dailyLimit, CAP_MULTIPLIER);
        return (Math.saturatingSub(cap, usage.collected), Math.saturatingSub(cap, usage.sold));
    }

    function _setCardTerms(uint256 dailyLimit_, address[] calldata autoSellTokens_) internal {
        dailyLimit = dailyLimit_;
        autoSellTokens = autoSellTokens_;
    }

    function _recordCollection(uint256 amount) internal {
        _consumeCaps(amount, 0);
    }

    function _recordPayment(uint256 amount) internal {
        storedUsage.collected = Math.saturatingSub(storedUsage.collected, amount);
    }

    function _recordSale(address token, uint256 oracleValue, uint256 proceeds) internal {
        require(_isListed(token), TokenNotListed());
        require(proceeds * 100 >= oracleValue * MIN_PROCEEDS_PERCENT, PriceOutOfBounds());
        _consumeCaps(Math.saturatingSub(oracleValue, proceeds), oracleValue);
    }

    function _consumeCaps(uint256 collected, uint256 sold) private {
        (uint256 collectible, uint256 sellable) = getRemainingCaps();
        require(collected <= collectible && sold <= sellable, CapExceeded());
        Usage memory usage = _getUsageToday();
        storedUsage = Usage(usage.day, usage.collected + collected, usage.sold + sold);
    }

    function _getUsageToday() private view returns (Usage memory) {
        uint256 today = block.timestamp / 1 days;
        return storedUsage.day == today ? storedUsage : Usage(today, 0, 0);
    }

    function _isListed(address token) private view returns (bool) {
        for (uint256 index = 0; index < autoSellTokens.length; index++) {
            if (autoSellTokens[index] == token) return true;
        }
        return false;
    }
}
